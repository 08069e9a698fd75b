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
const CURSOR_PATTERN = /^\d{1,18}$/;

export const clearFeedCursor = () => AsyncStorage.removeItem(CURSOR_KEY);

/** Resolves with null for a corrupt cursor, which the server would refuse on every read. */
const readStoredCursor = async () => {
  const cursor = await AsyncStorage.getItem(CURSOR_KEY);
  return CURSOR_PATTERN.test(cursor) ? cursor : null;
};

/** @returns {PushService} An implementation that reads the server's feed, with no push vendor. */
export const createPushService = (socketService) => {
  // Also kept in memory, so that full storage does not repeat a notice on each read.
  let cursor = null;
  let registeredCategories = {};

  const register = (deviceId, categories) => {
    registeredCategories = categories;
    return replaceNotificationPreferences(deviceId, categories);
  };

  const readUnseenNotices = async (handler) => {
    cursor ??= await readStoredCursor();
    let page;
    do {
      page = await listNotifications(cursor);
      for (const notice of page.items) await handler(notice);
      cursor = page.nextCursor;
      await AsyncStorage.setItem(CURSOR_KEY, cursor);
    } while (page.hasMore);
  };

  // Concurrent reads would send the same cursor and deliver a notice twice.
  const enqueueRead = createSerialQueue();
  const readFeed = (handler) => enqueueRead(() => readUnseenNotices(handler));

  const onReceive = (handler) => {
    // A failed read leaves the cursor unchanged, so the next read delivers its notices.
    const attemptRead = () => Promise.allSettled([readFeed(handler)]);
    const handleFeedChange = ({ categories }) => {
      const isOptedOut = categories.every((category) => registeredCategories[category] === false);
      if (!isOptedOut) attemptRead();
    };
    const subscriptions = [
      socketService.subscribe("notifications:changed", handleFeedChange),
      socketService.subscribe("connect", attemptRead),
      subscribeToResume(attemptRead),
    ];
    attemptRead();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };

  return { register, onReceive, readFeed };
};
