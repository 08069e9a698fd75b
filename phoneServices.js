import { openSettings } from "expo-linking";

import DueDatePicker from "@/components/tasks/DueDatePicker";
import { deleteAttachmentCopies, pickAttachments } from "@/services/attachmentPicker";
import { defineBackgroundTask } from "@/services/backgroundTask";
import { createNotificationService } from "@/services/notifications";
import { runBackgroundRefresh } from "@/stores/backgroundRefresh";

/** The services that only a phone has. Call it at module scope, for defineBackgroundTask. */
export const createPhoneServices = (pushService) => {
  const notificationService = createNotificationService();
  return {
    notificationService,
    backgroundTask: defineBackgroundTask(() =>
      runBackgroundRefresh({ pushService, notificationService }),
    ),
    openSystemSettings: openSettings,
    pickAttachments,
    deleteAttachmentCopies,
    DueDatePicker,
  };
};
