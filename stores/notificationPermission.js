import { create } from "zustand";

export const useNotificationPermissionStore = create(() => ({ status: "undetermined" }));

export const refreshNotificationPermission = async (notificationService) =>
  useNotificationPermissionStore.setState({ status: await notificationService.getPermission() });
