import { groupItems, sortByTime } from "./collections";
import { DAY_MS, formatClockTime, formatFullDate, formatInlineDay, getEpochDay } from "./dates";
import { joinDetails } from "./text";

// A cached list can be older than its items, so the app repeats the server's two filters.
export const isEventCurrent = (event, { now }) =>
  Math.max(Date.parse(event.endAt), Date.parse(event.checkInClosesAt)) >= now;

export const isDeadlineUpcoming = (deadline, { now }) => Date.parse(deadline.dueAt) >= now;

/** @returns {"upcoming" | "open" | "closed"} */
export const getCheckInStatus = (event, { now }) => {
  if (now < Date.parse(event.checkInOpensAt)) return "upcoming";
  return now <= Date.parse(event.checkInClosesAt) ? "open" : "closed";
};

/** Returns a Map from epoch day to [{ id, itemType, item, time }], in time order. */
export const groupCalendarEntries = ({ events, deadlines }, clock) => {
  const today = getEpochDay(clock.now, clock);
  const entries = [
    ...events
      .filter((event) => isEventCurrent(event, clock))
      .map((item) => ({ id: item.id, itemType: "event", item, time: item.startAt })),
    ...deadlines
      .filter((deadline) => isDeadlineUpcoming(deadline, clock))
      .map((item) => ({ id: item.id, itemType: "deadline", item, time: item.dueAt })),
  ];
  // An event that started on an earlier day and is still running belongs to today.
  return groupItems(sortByTime(entries, "time"), ({ time }) =>
    Math.max(today, getEpochDay(time, clock)),
  );
};

/** "10:45–14:00", or "From Friday 16:00 to Sunday 16:00" */
export const formatEventInterval = ({ startAt, endAt }, clock) => {
  const [startTime, endTime] = [formatClockTime(startAt, clock), formatClockTime(endAt, clock)];
  if (Date.parse(endAt) - Date.parse(startAt) < DAY_MS) return `${startTime}–${endTime}`;
  return `From ${formatInlineDay(startAt, clock)} ${startTime} to ${formatInlineDay(endAt, clock)} ${endTime}`;
};

const describeTimeChange = (previousTime, time, clock) =>
  getEpochDay(previousTime, clock) === getEpochDay(time, clock)
    ? `Moved from ${formatClockTime(previousTime, clock)}`
    : `Moved from ${formatFullDate(previousTime, clock)}`;

/** Returns the change notice of an event or deadline, or "" if it has none. */
export const describeChange = (item, clock) => {
  const previousTime = item.previousStartAt ?? item.previousDueAt;
  return joinDetails(
    previousTime && describeTimeChange(previousTime, item.startAt ?? item.dueAt, clock),
    item.previousVenue && `Venue changed from ${item.previousVenue}`,
  );
};
