import Check from "lucide-react-native/icons/check";

import Badge from "@/components/ui/Badge";
import { POLL_KINDS } from "@/constants/pollKinds";
import { useClock } from "@/hooks/useClock";
import { formatClosingTime } from "@/utils/polls";

export const VotedBadge = () => <Badge label="You voted" tone="success" icon={Check} />;

const PollBadges = ({ poll }) => (
  <>
    {poll.kind === "survey" && <Badge {...POLL_KINDS.survey} />}
    {poll.vote && <VotedBadge />}
    <Badge
      label={formatClosingTime(poll, useClock())}
      tone={poll.vote || poll.isClosed ? "neutral" : "warning"}
    />
  </>
);

export default PollBadges;
