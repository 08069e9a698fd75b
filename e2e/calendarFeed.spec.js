import ICAL from "ical.js";

import { expect, test } from "./support/fixtures";

// London's clocks go forward at 01:00 UTC on 28 March 2100.
const EVENT = {
  title: "Game jam",
  venue: "Lab 4",
  startAt: "2100-03-27T16:00:00+00:00",
  endAt: "2100-03-28T16:00:00+01:00",
};

const readFeedEvent = async (api, id) => {
  const calendar = new ICAL.Component(ICAL.parse(await api.get("/calendar.ics")));
  return calendar
    .getAllSubcomponents("vevent")
    .map((component) => new ICAL.Event(component))
    .find(({ uid }) => uid === id);
};

// The feed may be one second stale, so each assertion is retried.
test("ical.js reads an event's times across a clock change", async ({ staff }) => {
  const { id } = await staff.post("/admin/events", EVENT);

  await expect(async () => {
    const { startDate, endDate } = await readFeedEvent(staff, id);
    expect([startDate.toString(), endDate.toString()]).toEqual([
      "2100-03-27T16:00:00Z",
      "2100-03-28T15:00:00Z",
    ]);
  }).toPass();
});

test("ical.js reads text with commas, line breaks and accents", async ({ staff }) => {
  const text = {
    title: "Café, code; crêpes",
    description: `Ask Siân, or Zoë.\nC:\\lab\n${"é".repeat(100)}`,
  };
  const { id } = await staff.post("/admin/events", { ...EVENT, ...text });

  await expect(async () => {
    const { summary, description } = await readFeedEvent(staff, id);
    expect({ title: summary, description }).toEqual(text);
  }).toPass();
});

test("a moved event keeps its UID and raises its SEQUENCE", async ({ staff }) => {
  const { id } = await staff.post("/admin/events", EVENT);
  await expect.poll(() => readFeedEvent(staff, id)).toBeDefined();
  const { sequence } = await readFeedEvent(staff, id);

  await staff.put(`/admin/events/${id}`, { ...EVENT, startAt: "2100-03-27T18:00:00Z" });

  await expect.poll(async () => (await readFeedEvent(staff, id)).sequence).toBe(sequence + 1);
});
