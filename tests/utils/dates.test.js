import { CLOCK, getOffsetTime } from "@/tests/support/times";
import {
  DAY_MS,
  formatAge,
  formatClockTime,
  formatFullDate,
  formatRelativeDay,
  getDayOffset,
  getEpochDay,
  isPhoneInCollegeTime,
} from "@/utils/dates";

afterEach(() => {
  jest.restoreAllMocks();
});

it.each([
  ["2027-01-15T00:05:00Z", "00:05"],
  ["2027-03-28T09:00:00Z", "10:00"],
])("formats %s as %s in college time", (timestamp, expected) => {
  expect(formatClockTime(timestamp, CLOCK)).toBe(expected);
});

it("uses the college's date when it differs from the UTC date", () => {
  expect(formatFullDate("2027-06-30T23:30:00Z", CLOCK)).toBe("Thursday 1 July");
});

it("reads hour 24 from Hermes on Android as the start of the same day", () => {
  jest.spyOn(Intl, "DateTimeFormat").mockReturnValueOnce({ format: () => "15/01/2027, 24:05" });

  const epochDay = getEpochDay("2027-01-15T00:05:00Z", { timeZone: "Europe/Dublin" });

  expect(epochDay).toBe(Date.parse("2027-01-15") / DAY_MS);
});

it("counts calendar days across a clock change", () => {
  const clock = { ...CLOCK, now: Date.parse("2027-03-27T23:30:00Z") };

  expect(getDayOffset("2027-03-28T23:15:00Z", clock)).toBe(2);
});

it.each([
  [0, "Today"],
  [1, "Tomorrow"],
  [-1, "Yesterday"],
  [4, "Friday"],
  [7, "18 January"],
  [-20, "22 December 2026"],
])("names the day at offset %i as %s", (days, expected) => {
  expect(formatRelativeDay(getOffsetTime({ days }), CLOCK)).toBe(expected);
});

it.each([
  [0, "Just now"],
  [5, "5 minutes ago"],
  [60, "1 hour ago"],
  [1440, "Yesterday"],
])("formats an age of %i minutes as %s", (minutes, expected) => {
  expect(formatAge(getOffsetTime({ minutes: -minutes }), CLOCK)).toBe(expected);
});

it.each([
  ["Europe/Lisbon", true],
  ["Asia/Kolkata", false],
])("compares a London phone's offset with %s", (timeZone, expected) => {
  expect(isPhoneInCollegeTime({ ...CLOCK, timeZone })).toBe(expected);
});
