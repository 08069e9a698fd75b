import * as Notifications from "expo-notifications";

/**
 * @typedef {"granted" | "denied" | "undetermined"} PermissionStatus
 *
 * @typedef {object} LocalNotification
 * @property {string} id Reusing an id replaces the earlier notification.
 * @property {string} title
 * @property {string} body
 * @property {string} path The route that a tap opens.
 * @property {"reminders" | "notices"} channelId
 * @property {number} [triggerTime] Epoch milliseconds. Without it, the notification shows at once.
 */

const CHANNEL_NAMES = { reminders: "Reminders", notices: "Department notices" };

/** @returns {PermissionStatus} */
const parsePermission = ({ granted, canAskAgain, ios }) => {
  if (granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return "granted";
  // Android can report status "denied" before it has shown any prompt.
  return canAskAgain ? "undetermined" : "denied";
};

const getPermission = async () => parsePermission(await Notifications.getPermissionsAsync());

const requestPermission = async () => {
  // Android 13 and later show the prompt only once a channel exists.
  for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const status = await getPermission();
  if (status !== "undetermined") return status;
  return parsePermission(await Notifications.requestPermissionsAsync());
};

/** @param {LocalNotification} notification */
const scheduleNotification = ({ id, title, body, path, channelId, triggerTime }) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { path } },
    trigger: triggerTime
      ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: triggerTime, channelId }
      : { channelId },
  });

const listScheduledIds = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);

/** Calls listener(path) for each tap, including the one that launched the app. */
const subscribeToTaps = (listener) => {
  const handleTap = ({ notification }) => {
    Notifications.clearLastNotificationResponse();
    listener(notification.request.content.data.path);
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleTap(launchResponse);
  return () => subscription.remove();
};

export const createNotificationService = () => {
  Notifications.setNotificationHandler({
    // Android shows no banner unless shouldPlaySound is true.
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission,
    requestPermission,
    scheduleNotification,
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    listScheduledIds,
    subscribeToTaps,
  };
};
