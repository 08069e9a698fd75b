import AsyncStorage from "@react-native-async-storage/async-storage";

import { createSerialQueue } from "@/utils/serialQueue";

import { listNotifications, replaceNotificationPreferences } from "./api/notifications";
import { subscribeToResume } from "./network";

/**
 * @typedef {(notice: import("./api/client").Schemas["Notification"]) => Promise<void>} NoticeHandler
 *
 * @typedef {object} PushService
 * @property {(deviceId: string, categories: object) => Promise<unknown>} register
 * @property {(handler: NoticeHandler) => () => void} onReceive Returns an unsubscribe function.
 * @property {(handler: NoticeHandler) => Promise<void>} readFeed One read, for the background task.
 */

const CURSOR_KEY = "homerow.notificationCursor.v1";

export const clearFeedCursor = () => AsyncStorage.removeItem(CURSOR_KEY);

const readUnseenNotices = async (handler) => {
  let page;
  do {
    page = await listNotifications(await AsyncStorage.getItem(CURSOR_KEY));
    for (const notice of page.items) await handler(notice);
    await AsyncStorage.setItem(CURSOR_KEY, page.nextCursor);
  } while (page.hasMore);
};

/** @returns {PushService} An implementation that reads the server's feed, with no push vendor. */
export const createPushService = (socketService) => {
  // Concurrent reads would send the same cursor and deliver a notice twice.
  const enqueueRead = createSerialQueue();
  const readFeed = (handler) => enqueueRead(() => readUnseenNotices(handler));

  const onReceive = (handler) => {
    // A failed read leaves the cursor unchanged, so the next read delivers its notices.
    const attemptRead = () => Promise.allSettled([readFeed(handler)]);
    const subscriptions = [
      socketService.subscribe("notifications:changed", attemptRead),
      socketService.subscribe("connect", attemptRead),
      subscribeToResume(attemptRead),
    ];
    attemptRead();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };

  return { register: replaceNotificationPreferences, onReceive, readFeed };
};
