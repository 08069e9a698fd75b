import { waitUntilForeground } from "@/services/network";
import { createSerialQueue } from "@/utils/serialQueue";

import { useReminderStore } from "./reminders";
import { useSentFeedbackStore } from "./sentFeedback";
import { ensureDeviceId, useSessionStore } from "./session";
import { useSettingsStore } from "./settings";
import { useSubmissionQueueStore } from "./submissionQueue";
import { useTaskEditStore } from "./taskEdits";
import { showToast } from "./toast";

export const PERSISTED_STORES = [
  useSessionStore,
  useSettingsStore,
  useReminderStore,
  useSubmissionQueueStore,
  useTaskEditStore,
  useSentFeedbackStore,
];

// The app and the background task can load together, and a second rehydrate() aborts the first.
const enqueueLoad = createSerialQueue();

// A successful rehydrate() replaces the state object, also when nothing is stored.
const listUnloadedStores = () =>
  PERSISTED_STORES.filter((store) => store.getState() === store.getInitialState());

/** Reads each store that is not loaded yet. An unreadable or corrupt one keeps its initial state. */
export const loadStores = () =>
  enqueueLoad(() => Promise.all(listUnloadedStores().map((store) => store.persist.rehydrate())));

/** Loads the stores at launch, and resets and reports those that fail twice. */
export const restoreStores = async () => {
  await loadStores();
  if (listUnloadedStores().length > 0) {
    // iOS can launch the app in the background while the phone's storage is locked.
    await waitUntilForeground();
    await loadStores();
  }
  for (const store of listUnloadedStores()) {
    showToast("Some data saved on this phone couldn't be read. Check your recent activity.");
    await store.setState({ ...store.getInitialState() });
  }
  await ensureDeviceId();
};
