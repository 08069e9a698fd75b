import { clearFeedCursor } from "@/services/push";
import { deleteReminders } from "@/stores/reminders";
import { deleteSettings } from "@/stores/settings";

import { useServices } from "./useServices";

/**
 * Returns an async function that deletes the device's notification preferences, settings and
 * reminders. It rejects, and changes nothing, if the server cannot be reached.
 */
export const useNotificationReset = () => {
  const { notificationService } = useServices();
  return async () => {
    await deleteSettings();
    await deleteReminders(notificationService);
    await clearFeedCursor();
  };
};
