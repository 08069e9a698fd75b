import { randomUUID } from "node:crypto";

import { getOffsetTime } from "@/tests/support/times";

export const buildPoll = (overrides) => ({
  id: randomUUID(),
  question: "When should the open lab run?",
  kind: "poll",
  opensAt: getOffsetTime({ days: -3 }),
  closesAt: getOffsetTime({ days: 4 }),
  options: ["Evenings", "Saturdays"].map((label) => ({ id: randomUUID(), label })),
  results: null,
  ...overrides,
});

/** voteCounts has one count for each option. */
export const buildClosedPoll = (voteCounts, overrides) => {
  const poll = buildPoll({ closesAt: getOffsetTime({ days: -1 }), ...overrides });
  const results = poll.options.map(({ id, label }, index) => ({
    optionId: id,
    label,
    voteCount: voteCounts[index],
  }));
  return { ...poll, results };
};

/** A vote for the fake API's state. */
export const buildVote = (poll, optionIndex, voterId = randomUUID()) => ({
  pollId: poll.id,
  optionId: poll.options[optionIndex].id,
  answeredAt: getOffsetTime({ hours: -1 }),
  voterId,
});

export const buildOutcome = (overrides) => ({
  id: randomUUID(),
  youSaid: "Lab 4 is cold.",
  weDid: "The heating now starts at 07:00.",
  publishedAt: getOffsetTime({ days: -4 }),
  feedbackIds: [],
  ...overrides,
});
