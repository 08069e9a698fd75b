import { router } from "expo-router";
import { useCallback, useEffect } from "react";

import { subscribeToResume } from "@/services/network";
import { presentNotice } from "@/stores/notices";
import {
  refreshNotificationPermission,
  useNotificationPermissionStore,
} from "@/stores/notificationPermission";
import { hasReminders, syncReminderNotifications, useReminderStore } from "@/stores/reminders";
import {
  hasEnabledCategory,
  invalidateRegistration,
  registerCategories,
  useSettingsStore,
} from "@/stores/settings";
import { hasPendingSubmissions, useSubmissionQueueStore } from "@/stores/submissionQueue";
import { showToast } from "@/stores/toast";

import { useClock } from "./useClock";
import { useLiveContent } from "./useLiveContent";
import { useServices } from "./useServices";
import { useSocketEvent } from "./useSocket";

const REGISTRATION_RETRY_INTERVAL_MS = 30_000;

const usePermissionRefresh = () => {
  const { notificationService } = useServices();
  useEffect(() => {
    const refreshPermission = () => refreshNotificationPermission(notificationService);
    refreshPermission();
    return subscribeToResume(refreshPermission);
  }, [notificationService]);
};

const useCategoryRegistration = () => {
  const { pushService } = useServices();
  const { categories, registrationStatus } = useSettingsStore();
  const sendCategories = useCallback(() => registerCategories(pushService), [pushService]);

  useEffect(invalidateRegistration, []);
  useEffect(() => {
    sendCategories();
    return subscribeToResume(sendCategories);
  }, [sendCategories, categories]);
  useEffect(() => {
    if (registrationStatus !== "failed") return undefined;
    const timer = setInterval(sendCategories, REGISTRATION_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [sendCategories, registrationStatus]);
  useSocketEvent("connect", sendCategories);
};

const useNoticeDelivery = () => {
  const { pushService, notificationService } = useServices();
  const isOptedIn = useSettingsStore(hasEnabledCategory);
  useEffect(() => {
    if (!isOptedIn) return undefined;
    return pushService.onReceive((notice) => presentNotice(notificationService, notice));
  }, [pushService, notificationService, isOptedIn]);
};

const useReminderScheduling = () => {
  const { notificationService } = useServices();
  const { timeZone } = useClock();
  const reminderState = useReminderStore();
  const permissionStatus = useNotificationPermissionStore(({ status }) => status);
  useEffect(() => {
    syncReminderNotifications(notificationService, timeZone).catch(() =>
      showToast("Couldn't schedule your reminders. Pull down on Calendar to try again."),
    );
  }, [notificationService, timeZone, reminderState, permissionStatus]);
};

const useBackgroundTaskRegistration = () => {
  const { backgroundTask } = useServices();
  const isOptedIn = useSettingsStore(hasEnabledCategory);
  const isSubmissionPending = useSubmissionQueueStore(hasPendingSubmissions);
  const isTaskNeeded = useReminderStore(hasReminders) || isOptedIn || isSubmissionPending;
  useEffect(() => {
    backgroundTask.setEnabled(isTaskNeeded);
  }, [backgroundTask, isTaskNeeded]);
};

const useTapNavigation = () => {
  const { notificationService } = useServices();
  useEffect(
    () => notificationService.subscribeToTaps((path) => router.navigate(path)),
    [notificationService],
  );
};

export const useNotificationSync = () => {
  usePermissionRefresh();
  useCategoryRegistration();
  useNoticeDelivery();
  useReminderScheduling();
  useBackgroundTaskRegistration();
  useTapNavigation();
  useLiveContent();
};
