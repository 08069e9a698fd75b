import { formatClockTime, formatFullDate, MINUTE_MS } from "./dates";

/** Lead times in minutes, shortest first. */
export const LEAD_TIME_OPTIONS = [
  { value: 60, label: "1 hour" },
  { value: 1440, label: "1 day" },
  { value: 4320, label: "3 days" },
];

// iOS keeps at most 64 pending notifications.
const MAX_SCHEDULED_COUNT = 60;

export const isLeadTime = (minutes) => LEAD_TIME_OPTIONS.some(({ value }) => value === minutes);

export const formatLeadTime = (leadMinutes) =>
  LEAD_TIME_OPTIONS.find(({ value }) => value === leadMinutes).label;

/** Returns the route of an announcement, event or deadline. */
export const getItemPath = ({ itemType, itemId }) => `/${itemType}s/${itemId}`;

/** A reminder copies the fields that its notification needs, so scheduling needs no cached list. */
export const createReminder = (itemType, item, leadMinutes) => ({
  itemType,
  itemId: item.id,
  leadMinutes,
  scheduledNotificationId: `reminder-${item.id}`,
  title: item.title,
  venue: item.venue,
  itemTime: Date.parse(item.startAt ?? item.dueAt),
});

export const getTriggerTime = ({ itemTime, leadMinutes }) => itemTime - leadMinutes * MINUTE_MS;

export const isTriggerPast = (reminder, now) => getTriggerTime(reminder) <= now;

/** Returns the option with the longest lead time that has not passed, or undefined. */
export const findLongestLeadTime = ({ itemTime }, now) =>
  LEAD_TIME_OPTIONS.findLast(({ value }) => !isTriggerPast({ itemTime, leadMinutes: value }, now));

/**
 * Applies refreshed items to reminders. An ID in requestedItemIds that items lacks was deleted.
 * `cancelled` holds the reminders that a move made too late.
 */
export const reconcileReminders = (reminders, { items, requestedItemIds, now }) => {
  const kept = [];
  const cancelled = [];
  for (const reminder of reminders) {
    const item = items.find(({ id }) => id === reminder.itemId);
    if (item) {
      const updated = createReminder(reminder.itemType, item, reminder.leadMinutes);
      const isTooLate = updated.itemTime !== reminder.itemTime && isTriggerPast(updated, now);
      (isTooLate ? cancelled : kept).push(updated);
    } else if (!requestedItemIds.includes(reminder.itemId)) {
      kept.push(reminder);
    }
  }
  return { kept, cancelled };
};

export const selectSoonestReminders = (reminders, now) =>
  reminders
    .filter((reminder) => !isTriggerPast(reminder, now))
    .sort((first, second) => getTriggerTime(first) - getTriggerTime(second))
    .slice(0, MAX_SCHEDULED_COUNT);

// The time is absolute, because Android can deliver a notification late.
const formatItemTime = ({ itemTime }, clock) =>
  `${formatFullDate(itemTime, clock)} at ${formatClockTime(itemTime, clock)}`;

export const createReminderNotification = (reminder, clock) => ({
  id: reminder.scheduledNotificationId,
  title: reminder.title,
  body:
    reminder.itemType === "event"
      ? `Starts ${formatItemTime(reminder, clock)}, ${reminder.venue}.`
      : `Due ${formatItemTime(reminder, clock)}.`,
  path: getItemPath(reminder),
  channelId: "reminders",
  triggerTime: getTriggerTime(reminder),
});

export const createCancellationNotification = (reminder, clock) => ({
  id: `cancellation-${reminder.itemId}`,
  title: `Reminder cancelled: ${reminder.title}`,
  body: `It moved to ${formatItemTime(reminder, clock)}, so it's too late for this reminder.`,
  path: getItemPath(reminder),
  channelId: "reminders",
});
