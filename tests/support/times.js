import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils/dates";

/** The time at which every screen test starts: a Monday morning. */
export const NOW = Date.parse("2027-01-11T09:41:00Z");

export const CLOCK = { now: NOW, timeZone: "Europe/London" };

/** Returns the ISO timestamp at an offset from NOW. */
export const getOffsetTime = ({ days = 0, hours = 0, minutes = 0 }) =>
  new Date(NOW + days * DAY_MS + hours * HOUR_MS + minutes * MINUTE_MS).toISOString();
