import Users from "lucide-react-native/icons/users";

import QuerySectionList from "@/components/query/QuerySectionList";
import { useClubs } from "@/hooks/useDirectory";

import ClubRow from "./ClubRow";
import EmptyDirectoryState from "./EmptyDirectoryState";

const ClubsTab = () => {
  const query = useClubs();
  return (
    <QuerySectionList
      query={query}
      sections={[{ heading: { title: "Clubs and societies" }, rows: query.data ?? [] }]}
      renderRow={(club) => <ClubRow club={club} />}
      emptyState={
        <EmptyDirectoryState
          icon={Users}
          title="No clubs yet"
          message="Got an idea for one? The department would love to hear it."
        />
      }
    />
  );
};

export default ClubsTab;
