import { createPersistedStore } from "./createPersistedStore";

export const useReminderStore = createPersistedStore({
  name: "reminders",
  version: 1,
  initialState: {},
});
