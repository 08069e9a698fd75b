import { useReminderStore } from "./reminders";
import { useSentFeedbackStore } from "./sentFeedback";
import { ensureDeviceId, useSessionStore } from "./session";
import { useSettingsStore } from "./settings";
import { useSubmissionQueueStore } from "./submissionQueue";
import { useTaskEditStore } from "./taskEdits";

export const PERSISTED_STORES = [
  useSessionStore,
  useSettingsStore,
  useReminderStore,
  useSubmissionQueueStore,
  useTaskEditStore,
  useSentFeedbackStore,
];

export const restoreStores = async () => {
  await Promise.all(PERSISTED_STORES.map((store) => store.persist.rehydrate()));
  await ensureDeviceId();
};
