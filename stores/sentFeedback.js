import { createPersistedStore } from "./createPersistedStore";

export const useSentFeedbackStore = createPersistedStore({
  name: "sentFeedback",
  version: 1,
  initialState: {},
});

export const clearAccountFeedback = (userId) => {};
