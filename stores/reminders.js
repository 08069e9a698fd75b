import { getDeadline, listDeadlines } from "@/services/api/deadlines";
import { getEvent, listEvents } from "@/services/api/events";
import {
  createCancellationNotification,
  createReminderNotification,
  isLeadTime,
  isTriggerPast,
  reconcileReminders,
  selectSoonestReminders,
} from "@/utils/reminders";
import { createSerialQueue } from "@/utils/serialQueue";
import { isString } from "@/utils/validators";

import { createPersistedStore, isStoreReadable } from "./createPersistedStore";

const isValidReminder = ({
  itemType,
  itemId,
  scheduledNotificationId,
  title,
  leadMinutes,
  itemTime,
}) =>
  [itemType, itemId, scheduledNotificationId, title].every(isString) &&
  isLeadTime(leadMinutes) &&
  Number.isFinite(itemTime);

export const useReminderStore = createPersistedStore({
  name: "reminders",
  version: 1,
  initialState: {
    reminders: [],
    // Reminders that a move made too late, until the student has been notified.
    unreportedCancellations: [],
  },
  isValidState: ({ reminders, unreportedCancellations }) =>
    reminders.every(isValidReminder) && unreportedCancellations.every(isValidReminder),
});

const omitItem = (reminders, itemId) => reminders.filter((reminder) => reminder.itemId !== itemId);

export const hasReminders = ({ reminders }) => reminders.length > 0;

/** Resolves with false, and restores the previous reminders, if storage cannot be written. */
export const saveReminder = async (reminder) => {
  const { reminders } = useReminderStore.getState();
  const isSaved = await useReminderStore.setState({
    reminders: [...omitItem(reminders, reminder.itemId), reminder],
  });
  // The next launch would cancel an unsaved reminder without telling the student.
  if (!isSaved) await useReminderStore.setState({ reminders });
  return isSaved;
};

export const removeReminder = (itemId) =>
  useReminderStore.setState(({ reminders }) => ({ reminders: omitItem(reminders, itemId) }));

const applyRefreshedItems = (items, requestedItemIds) => {
  const { reminders, unreportedCancellations } = useReminderStore.getState();
  if (reminders.length === 0) return;
  const refresh = { items, requestedItemIds, now: Date.now() };
  const { kept, cancelled } = reconcileReminders(reminders, refresh);
  useReminderStore.setState({
    reminders: kept,
    unreportedCancellations: [...unreportedCancellations, ...cancelled],
  });
};

/** Fetches the events or the deadlines, and reconciles their reminders with the response. */
export const refreshCalendarItems = async (itemType) => {
  // Read before the request: a later reminder's item can be newer than the response.
  const requestedItemIds = useReminderStore
    .getState()
    .reminders.filter((reminder) => reminder.itemType === itemType)
    .map(({ itemId }) => itemId);
  const items = await (itemType === "event" ? listEvents() : listDeadlines());
  applyRefreshedItems(items, requestedItemIds);
  return items;
};

/** Fetches one event or deadline, and reconciles its reminder with the response. */
export const refreshCalendarItem = async (itemType, itemId) => {
  try {
    const item = await (itemType === "event" ? getEvent(itemId) : getDeadline(itemId));
    applyRefreshedItems([item], [itemId]);
    return item;
  } catch (error) {
    if (error.code === "not_found") applyRefreshedItems([], [itemId]);
    throw error;
  }
};

const enqueueScheduling = createSerialQueue();

const cancelOtherNotifications = async (notificationService, keptReminders) => {
  const keptIds = keptReminders.map((reminder) => reminder.scheduledNotificationId);
  for (const id of await notificationService.listScheduledIds()) {
    if (!keptIds.includes(id)) await notificationService.cancelNotification(id);
  }
};

/** Makes the system's scheduled notifications match the store, and reports cancellations. */
export const syncReminderNotifications = (notificationService, timeZone) =>
  enqueueScheduling(async () => {
    // The scheduled notifications of an unreadable store are still valid.
    if (!isStoreReadable(useReminderStore)) return;
    const clock = { now: Date.now(), timeZone };
    const { reminders, unreportedCancellations } = useReminderStore.getState();
    const soonestReminders = selectSoonestReminders(reminders, clock.now);
    // An inexact Android alarm can still be pending after its trigger time.
    const dueReminders = reminders.filter((reminder) => isTriggerPast(reminder, clock.now));
    await cancelOtherNotifications(notificationService, [...soonestReminders, ...dueReminders]);

    if ((await notificationService.getPermission()) !== "granted") return;
    for (const reminder of soonestReminders) {
      await notificationService.scheduleNotification(createReminderNotification(reminder, clock));
    }
    for (const reminder of unreportedCancellations) {
      const notification = createCancellationNotification(reminder, clock);
      await notificationService.scheduleNotification(notification);
      await useReminderStore.setState((state) => ({
        unreportedCancellations: omitItem(state.unreportedCancellations, reminder.itemId),
      }));
    }
  });

export const deleteReminders = (notificationService) =>
  enqueueScheduling(async () => {
    await useReminderStore.setState(useReminderStore.getInitialState());
    await cancelOtherNotifications(notificationService, []);
  });
