/**
 * Every displayed date and time. A timestamp is an ISO string or epoch milliseconds.
 * @typedef {{ now: number, timeZone: string | undefined }} Clock
 */

import { formatCount } from "./text";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const WEEKDAY_NAMES = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
];
const MONTH_NAMES = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
];

const formattersByTimeZone = new Map();

// A fixed locale and numeric fields give the same string on iOS, Android and Node.
const getFormatter = (timeZone) => {
  if (!formattersByTimeZone.has(timeZone)) {
    const dateFields = { year: "numeric", month: "2-digit", day: "2-digit" };
    const timeFields = { hour: "2-digit", minute: "2-digit", hourCycle: "h23" };
    formattersByTimeZone.set(
      timeZone,
      new Intl.DateTimeFormat("en-GB", { ...dateFields, ...timeFields, timeZone }),
    );
  }
  return formattersByTimeZone.get(timeZone);
};

/** Returns a Date whose UTC fields are the local time of timestamp in timeZone. */
const getLocalTime = (timestamp, timeZone) => {
  const [day, month, year, hour, minute] = getFormatter(timeZone)
    .format(new Date(timestamp))
    .match(/\d+/g)
    .map(Number);
  // Hermes on Android can format the hour after midnight as 24, although hourCycle is h23.
  return new Date(Date.UTC(year, month - 1, day, hour % 24, minute));
};

export const isPhoneInCollegeTime = ({ now, timeZone }) =>
  getLocalTime(now, timeZone).getTime() ===
  getLocalTime(now, "UTC").getTime() - new Date(now).getTimezoneOffset() * MINUTE_MS;

/** Returns the college date of timestamp, as a count of days since 1 January 1970. */
export const getEpochDay = (timestamp, { timeZone }) =>
  Math.floor(getLocalTime(timestamp, timeZone) / DAY_MS);

/** Returns the number of calendar days from today: 0 is today, 1 tomorrow and -1 yesterday. */
export const getDayOffset = (timestamp, clock) =>
  getEpochDay(timestamp, clock) - getEpochDay(clock.now, clock);

/** Returns true for a past timestamp, and up to the end of the seventh day from today. */
export const isWithinNextWeek = (timestamp, clock) => getDayOffset(timestamp, clock) <= 7;

export const getHour = (timestamp, { timeZone }) => getLocalTime(timestamp, timeZone).getUTCHours();

/** Returns the labels of an epoch day. `date` includes the year when it is not the current one. */
export const describeDay = (epochDay, clock) => {
  const today = getEpochDay(clock.now, clock);
  const date = new Date(epochDay * DAY_MS);
  const year = date.getUTCFullYear();
  const yearSuffix = year === new Date(today * DAY_MS).getUTCFullYear() ? "" : ` ${year}`;
  const weekday = WEEKDAY_NAMES[date.getUTCDay()];
  return {
    weekday,
    name:
      { [today - 1]: "Yesterday", [today]: "Today", [today + 1]: "Tomorrow" }[epochDay] ?? weekday,
    dayOfMonth: date.getUTCDate(),
    date: `${date.getUTCDate()} ${MONTH_NAMES[date.getUTCMonth()]}${yearSuffix}`,
  };
};

/** "16:00" */
export const formatClockTime = (timestamp, { timeZone }) =>
  getLocalTime(timestamp, timeZone).toISOString().slice(11, 16);

/** "11 January" */
export const formatDayAndMonth = (timestamp, clock) =>
  describeDay(getEpochDay(timestamp, clock), clock).date;

/** "Monday 11 January" */
export const formatFullDate = (timestamp, clock) => {
  const { weekday, date } = describeDay(getEpochDay(timestamp, clock), clock);
  return `${weekday} ${date}`;
};

/** "Today", "Tomorrow", "Yesterday", "Friday" within six days, otherwise "22 January" */
export const formatRelativeDay = (timestamp, clock) => {
  const { name, date } = describeDay(getEpochDay(timestamp, clock), clock);
  return Math.abs(getDayOffset(timestamp, clock)) < 7 ? name : date;
};

/** formatRelativeDay for the middle of a sentence: "today", "Friday" */
export const formatInlineDay = (timestamp, clock) => {
  const day = formatRelativeDay(timestamp, clock);
  return Math.abs(getDayOffset(timestamp, clock)) <= 1 ? day.toLowerCase() : day;
};

/** "today at 09:41", "Saturday at 06:00" */
export const formatDayAndTime = (timestamp, clock) =>
  `${formatInlineDay(timestamp, clock)} at ${formatClockTime(timestamp, clock)}`;

/** "Just now", "5 minutes ago", "2 hours ago", then formatRelativeDay */
export const formatAge = (timestamp, clock) => {
  const ageMs = clock.now - new Date(timestamp);
  if (Math.abs(ageMs) < 2 * MINUTE_MS) return "Just now";
  if (ageMs < 0 || getDayOffset(timestamp, clock) < 0) return formatRelativeDay(timestamp, clock);
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} minutes ago`;
  return `${formatCount(Math.floor(ageMs / HOUR_MS), "hour")} ago`;
};

/** "Last updated 09:40", "Last updated yesterday at 09:40" */
export const formatLastUpdated = (timestamp, clock) => {
  const format = getDayOffset(timestamp, clock) === 0 ? formatClockTime : formatDayAndTime;
  return `Last updated ${format(timestamp, clock)}`;
};
