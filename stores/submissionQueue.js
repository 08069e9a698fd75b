import { createPersistedStore } from "./createPersistedStore";

export const useSubmissionQueueStore = createPersistedStore({
  name: "submissionQueue",
  version: 1,
  initialState: {},
});

export const clearAccountSubmissions = (userId) => {};

export const countPendingSubmissions = (userId) => 0;
