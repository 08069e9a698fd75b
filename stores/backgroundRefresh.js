import { getDepartment } from "@/services/api/department";
import { createRejectionNotification, isUnrecorded } from "@/utils/submissions";

import { presentNotice } from "./notices";
import { loadStores } from "./persistedStores";
import {
  hasReminders,
  refreshCalendarItems,
  syncReminderNotifications,
  useReminderStore,
} from "./reminders";
import { useSessionStore } from "./session";
import { hasEnabledCategory, registerCategories, useSettingsStore } from "./settings";
import { flushSubmissionQueue } from "./submissionDelivery";
import { getSubmissions, listPendingSubmissions } from "./submissionQueue";

const deliverSubmissions = async ({ notificationService }) => {
  const pendingIds = listPendingSubmissions().map(({ id }) => id);
  await flushSubmissionQueue();
  if ((await notificationService.getPermission()) !== "granted") return;
  const sentSubmissions = getSubmissions().filter(({ id }) => pendingIds.includes(id));
  for (const submission of sentSubmissions.filter(isUnrecorded)) {
    await notificationService.scheduleNotification(createRejectionNotification(submission));
  }
};

const refreshNotices = async ({ pushService, notificationService }) => {
  await registerCategories(pushService);
  if (!hasEnabledCategory(useSettingsStore.getState())) return;
  await pushService.readFeed((notice) => presentNotice(notificationService, notice));
};

const refreshReminders = async ({ notificationService }) => {
  if (!hasReminders(useReminderStore.getState())) return;
  const { timeZone } = await getDepartment();
  // If one list fails, the other's changes must still be scheduled.
  await Promise.allSettled([refreshCalendarItems("event"), refreshCalendarItems("deadline")]);
  await syncReminderNotifications(notificationService, timeZone);
};

/** The background task's work. It runs whether or not React is mounted. */
export const runBackgroundRefresh = async (services) => {
  await loadStores();
  if (!useSessionStore.getState().deviceId) throw new Error("The stored deviceId is unreadable");
  const steps = [
    deliverSubmissions(services),
    refreshNotices(services),
    refreshReminders(services),
  ];
  // The system suspends the app when this settles, so a rejection waits for the other steps.
  await Promise.allSettled(steps);
  await Promise.all(steps);
};
