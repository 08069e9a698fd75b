import { useLocalSearchParams } from "expo-router";

import Screen from "@/components/navigation/Screen";
import QueryBody from "@/components/query/QueryBody";
import Card from "@/components/ui/Card";
import DetailHero from "@/components/ui/DetailHero";
import PollBadges from "@/components/voice/PollBadges";
import PollBody from "@/components/voice/PollBody";
import { POLL_KINDS } from "@/constants/pollKinds";
import { usePoll } from "@/hooks/usePolls";

const renderHero = (poll) => (
  <DetailHero title={poll.question}>
    <PollBadges poll={poll} />
  </DetailHero>
);

const PollScreen = () => {
  const query = usePoll(useLocalSearchParams().id);
  return (
    <Screen title={POLL_KINDS[query.data?.kind ?? "poll"].label}>
      <QueryBody query={query} renderHero={renderHero} skeletonShape="cards">
        {(poll) => (
          <Card>
            <PollBody poll={poll} isFetching={query.isFetching} />
          </Card>
        )}
      </QueryBody>
    </Screen>
  );
};

export default PollScreen;
