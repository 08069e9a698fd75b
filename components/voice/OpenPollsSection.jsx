import { router } from "expo-router";
import Vote from "lucide-react-native/icons/vote";

import EmptyRow from "@/components/ui/EmptyRow";
import ListRow from "@/components/ui/ListRow";
import RowGroup from "@/components/ui/RowGroup";
import SectionHeading from "@/components/ui/SectionHeading";
import Tile from "@/components/ui/Tile";
import { POLL_KINDS } from "@/constants/pollKinds";
import { useClock } from "@/hooks/useClock";
import { usePolls } from "@/hooks/usePolls";
import { formatClosingTime } from "@/utils/polls";
import { joinDetails } from "@/utils/text";

const PollRow = ({ poll }) => {
  const clock = useClock();
  const { label, tone, icon } = POLL_KINDS[poll.kind];
  return (
    <ListRow
      title={poll.question}
      subtitle={joinDetails(label, poll.vote ? "You voted" : formatClosingTime(poll, clock))}
      leading={<Tile tone={tone} icon={icon} />}
      onPress={() => router.navigate(`/polls/${poll.id}`)}
    />
  );
};

const OpenPollsSection = () => {
  const { data: polls, error } = usePolls();
  if (!polls && !error) return null;

  const openPolls = polls?.filter((poll) => !poll.isClosed) ?? [];
  const emptyText = polls ? "No open polls" : "Couldn't load the polls. Pull down to try again.";
  return (
    <>
      <SectionHeading
        title="Open polls"
        action={{
          label: "See all",
          "aria-label": "See all polls",
          onPress: () => router.navigate("/voice"),
        }}
      />
      <RowGroup>
        {openPolls.map((poll) => (
          <PollRow key={poll.id} poll={poll} />
        ))}
        {openPolls.length === 0 && <EmptyRow icon={Vote} text={emptyText} />}
      </RowGroup>
    </>
  );
};

export default OpenPollsSection;
