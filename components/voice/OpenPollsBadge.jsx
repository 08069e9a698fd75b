import Badge from "@/components/ui/Badge";
import { usePolls } from "@/hooks/usePolls";
import { formatCount } from "@/utils/text";

/** The number of polls that the student can still vote in. */
const OpenPollsBadge = () => {
  const pollCount = usePolls().data?.filter((poll) => poll.canVote).length;
  return pollCount ? <Badge label={formatCount(pollCount, "poll")} /> : null;
};

export default OpenPollsBadge;
