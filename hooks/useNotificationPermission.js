import { useNotificationPermissionStore } from "@/stores/notificationPermission";
import { showToast } from "@/stores/toast";

import { useServices } from "./useServices";

export const useNotificationPermission = () => {
  const { notificationService, openSystemSettings } = useServices();
  const isDenied = useNotificationPermissionStore(({ status }) => status === "denied");
  const deniedNote = {
    message: "Notifications are off for Homerow.",
    action: { label: "Open Settings", onPress: () => openSystemSettings() },
  };

  /** Shows the system's prompt if it is needed. Resolves with true if permission is granted. */
  const requestPermission = async () => {
    const status = await notificationService.requestPermission();
    useNotificationPermissionStore.setState({ status });
    if (status !== "granted") showToast(deniedNote.message, deniedNote.action);
    return status === "granted";
  };

  return { isDenied, deniedNote, requestPermission };
};
