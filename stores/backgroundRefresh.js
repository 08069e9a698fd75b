import { getDepartment } from "@/services/api/department";

import { presentNotice } from "./notices";
import {
  hasReminders,
  refreshCalendarItems,
  syncReminderNotifications,
  useReminderStore,
} from "./reminders";
import { useSessionStore } from "./session";
import { hasEnabledCategory, registerCategories, useSettingsStore } from "./settings";

const REQUIRED_STORES = [useSessionStore, useSettingsStore, useReminderStore];

let hasHydrationStarted = false;
useSessionStore.persist.onHydrate(() => {
  hasHydrationStarted = true;
});

/** Resolves with false if storage is unreadable, or if the app is starting and still reading it. */
const loadStores = async () => {
  // A second rehydrate() aborts the first, and the app would then start with an empty session.
  if (!hasHydrationStarted) {
    await Promise.all(REQUIRED_STORES.map((store) => store.persist.rehydrate()));
  }
  return REQUIRED_STORES.every((store) => store.persist.hasHydrated());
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
  if (!(await loadStores())) return;
  await refreshNotices(services);
  await refreshReminders(services);
};
