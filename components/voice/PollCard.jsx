import AppText from "@/components/ui/AppText";
import BadgeRow from "@/components/ui/BadgeRow";
import Card from "@/components/ui/Card";

import PollBadges from "./PollBadges";
import PollBody from "./PollBody";

const PollCard = ({ poll, isFetching }) => (
  <Card>
    <BadgeRow>
      <PollBadges poll={poll} />
    </BadgeRow>
    <AppText role="heading" variant="cardTitle">
      {poll.question}
    </AppText>
    <PollBody poll={poll} isFetching={isFetching} />
  </Card>
);

export default PollCard;
