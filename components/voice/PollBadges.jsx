import Check from "lucide-react-native/icons/check";

import Badge from "@/components/ui/Badge";
import { POLL_KINDS } from "@/constants/pollKinds";
import { useClock } from "@/hooks/useClock";
import { formatClosingTime } from "@/utils/polls";

const PollBadges = ({ poll }) => (
  <>
    {poll.kind === "survey" && <Badge {...POLL_KINDS.survey} />}
    {poll.vote && <Badge label="You voted" tone="success" icon={Check} />}
    <Badge
      label={formatClosingTime(poll, useClock())}
      tone={poll.vote || poll.isClosed ? "neutral" : "warning"}
    />
  </>
);

export default PollBadges;
