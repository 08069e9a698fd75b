import { getItemPath } from "@/utils/reminders";

import { useReminderStore } from "./reminders";
import { useSettingsStore } from "./settings";

const duplicatesReminder = ({ kind, itemId }) =>
  kind === "day-before" &&
  useReminderStore.getState().reminders.some((reminder) => reminder.itemId === itemId);

/** Shows a notice from the push service as a local notification. */
export const presentNotice = async (notificationService, notice) => {
  // The server filters by category too, but an opt-out may not have reached it yet.
  if (!useSettingsStore.getState().categories[notice.category]) return;
  if (duplicatesReminder(notice)) return;
  if ((await notificationService.getPermission()) !== "granted") return;
  await notificationService.scheduleNotification({
    id: notice.id,
    title: notice.title,
    body: notice.body,
    path: getItemPath(notice),
    channelId: "notices",
  });
};
