import { buildClosedPoll } from "@/tests/factories/voice";
import { CLOCK, getOffsetTime } from "@/tests/support/times";
import { addVotingState, formatClosingTime, getVotePercent } from "@/utils/polls";

it("returns 0% for a poll without votes", () => {
  expect(getVotePercent(0, 0)).toBe(0);
});

it("treats a poll with public results as closed when the phone's clock is behind", () => {
  const poll = buildClosedPoll([1, 2], { closesAt: getOffsetTime({ minutes: 5 }) });

  expect(addVotingState(poll, [], CLOCK)).toMatchObject({ isClosed: true, canVote: false });
});

it("prefers the final results to those of a cached vote", () => {
  const poll = buildClosedPoll([5, 2]);
  const vote = { pollId: poll.id, results: buildClosedPoll([1, 0]).results };

  expect(addVotingState(poll, [vote], CLOCK).results).toEqual(poll.results);
});

it.each([
  [{ hours: 2 }, false, "Closes today at 11:41"],
  [{ days: 4 }, false, "Closes Friday"],
  [{ days: -1 }, true, "Closed yesterday"],
])("formats a closing time at offset %j", (offset, isClosed, expectedText) => {
  const poll = { closesAt: getOffsetTime(offset), isClosed };

  expect(formatClosingTime(poll, CLOCK)).toBe(expectedText);
});
