import { isString, isStringOrNull } from "@/utils/validators";

import { createPersistedStore } from "./createPersistedStore";

/** The only link between anonymous feedback and its sender. An entry is { id, userId }. */
export const useSentFeedbackStore = createPersistedStore({
  name: "sentFeedback",
  version: 1,
  initialState: { entries: [] },
  isValidState: ({ entries }) =>
    entries.every(({ id, userId }) => isString(id) && isStringOrNull(userId)),
});

export const recordSentFeedback = (id, userId) =>
  useSentFeedbackStore.setState(({ entries }) => ({
    entries: [...entries.filter((entry) => entry.id !== id), { id, userId }],
  }));

/** Returns true if userId, or a guest on this phone, sent one of feedbackIds. */
export const useHasSentFeedback = (feedbackIds, userId) =>
  useSentFeedbackStore(({ entries }) =>
    entries.some(
      (entry) =>
        (entry.userId === null || entry.userId === userId) && feedbackIds.includes(entry.id),
    ),
  );

export const clearAccountFeedback = (userId) =>
  useSentFeedbackStore.setState(({ entries }) => ({
    entries: entries.filter((entry) => entry.userId !== userId),
  }));
