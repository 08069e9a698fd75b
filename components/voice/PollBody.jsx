import { useUserId } from "@/hooks/queries";

import PollBallot from "./PollBallot";
import PollResults from "./PollResults";

const PollBody = ({ poll, isFetching }) => {
  const userId = useUserId();
  if (poll.results) return <PollResults poll={poll} />;
  // The key discards one account's selection and error before a guest or another account sees them.
  return <PollBallot key={`${poll.id}:${userId}`} poll={poll} isFetching={isFetching} />;
};

export default PollBody;
