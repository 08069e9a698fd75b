import { createPersistedStore } from "./createPersistedStore";

export const useTaskEditStore = createPersistedStore({
  name: "taskEdits",
  version: 1,
  initialState: {},
});

export const clearTaskEdits = (userId) => {};

export const countTaskEdits = (userId) => 0;
