import { formatDayAndTime, formatInlineDay, getDayOffset } from "./dates";

/**
 * Adds to poll:
 * - vote: the caller's vote, if votes has one.
 * - isClosed: also true for a cached poll whose closesAt has passed since.
 * - canVote: false while votes is undefined, because the caller may have voted.
 * - results: the counts that the caller may see, or null.
 */
export const addVotingState = (poll, votes, { now }) => {
  const vote = votes?.find(({ pollId }) => pollId === poll.id);
  const isClosed = poll.results !== null || Date.parse(poll.closesAt) <= now;
  return {
    ...poll,
    vote,
    isClosed,
    canVote: votes !== undefined && !vote && !isClosed,
    results: poll.results ?? vote?.results ?? null,
  };
};

export const countVotes = (results) => results.reduce((sum, { voteCount }) => sum + voteCount, 0);

export const getVotePercent = (voteCount, totalVoteCount) =>
  totalVoteCount === 0 ? 0 : Math.round((100 * voteCount) / totalVoteCount);

/** "Closes today at 17:00", "Closes Friday", "Closed yesterday" */
export const formatClosingTime = ({ closesAt, isClosed }, clock) => {
  if (isClosed) return `Closed ${formatInlineDay(closesAt, clock)}`;
  const format = getDayOffset(closesAt, clock) === 0 ? formatDayAndTime : formatInlineDay;
  return `Closes ${format(closesAt, clock)}`;
};
