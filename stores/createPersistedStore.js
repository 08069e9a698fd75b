import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { showToast } from "./toast";

const writeItem = async (key, value) => {
  try {
    await AsyncStorage.setItem(key, value);
    return true;
  } catch {
    showToast("Couldn't save to this phone. Free up some storage and try again.");
    return false;
  }
};

const reportReadError = (_state, error) => {
  if (error)
    showToast("Some data saved on this phone couldn't be read. Check your recent activity.");
};

/**
 * Creates a zustand store that is kept in AsyncStorage as `homerow.${name}`, and loaded by
 * restoreStores. Its setState resolves with true once the state is written, or with false.
 * A change to a released store's shape raises `version` and adds a `migrate` function.
 */
export const createPersistedStore = ({ name, version, initialState, ...persistOptions }) =>
  create(
    persist(() => initialState, {
      name: `homerow.${name}`,
      version,
      storage: createJSONStorage(() => ({ ...AsyncStorage, setItem: writeItem })),
      skipHydration: true,
      onRehydrateStorage: () => reportReadError,
      ...persistOptions,
    }),
  );
