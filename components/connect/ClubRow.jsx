import { router } from "expo-router";

import ListRow from "@/components/ui/ListRow";

import InitialsTile from "./InitialsTile";

const ClubRow = ({ club }) => (
  <ListRow
    title={club.name}
    subtitle={club.meetingInfo}
    leading={<InitialsTile name={club.name} />}
    onPress={() => router.navigate(`/clubs/${club.id}`)}
  />
);

export default ClubRow;
