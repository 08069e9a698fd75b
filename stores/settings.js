import { createPersistedStore } from "./createPersistedStore";

export const useSettingsStore = createPersistedStore({
  name: "settings",
  version: 1,
  initialState: {},
});
