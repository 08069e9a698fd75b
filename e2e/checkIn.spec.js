import { getOffsetTime } from "./support/api";
import { cameraFixtures } from "./support/camera";
import { test as baseTest, expect } from "./support/fixtures";

const test = baseTest.extend(cameraFixtures).extend({
  /** scanNewEvent(times) creates an event, scans its QR code as a guest and resolves with it. */
  scanNewEvent: ({ page, staff, openApp, setCameraImage }, provide) =>
    provide(async (times) => {
      const event = await staff.post("/admin/events", {
        title: "Tech careers fair",
        venue: "Main Hall",
        ...times,
      });
      await setCameraImage(await staff.get(`/admin/events/${event.id}/qr.svg`));
      await openApp("/check-in");
      await page.getByRole("textbox", { name: "Student ID" }).fill("1234567");
      await page.getByRole("button", { name: "Check in" }).click();
      return event;
    }),
});

test("acceptance 5: scanning an open event's QR code checks the student in", async ({
  page,
  staff,
  scanNewEvent,
}) => {
  const event = await scanNewEvent({
    startAt: getOffsetTime({}),
    endAt: getOffsetTime({ hours: 2 }),
  });

  await expect(page.getByRole("heading", { name: "You're checked in" })).toBeVisible();
  const { items } = await staff.get(`/admin/events/${event.id}/checkins`);
  expect(items).toMatchObject([{ studentId: "1234567" }]);
});

test("acceptance 6: scanning after the window has closed shows Check-in closed", async ({
  page,
  staff,
  scanNewEvent,
}) => {
  const event = await scanNewEvent({
    startAt: getOffsetTime({ hours: -3 }),
    endAt: getOffsetTime({ hours: -1 }),
  });

  await expect(page.getByRole("heading", { name: "Check-in closed" })).toBeVisible();
  expect((await staff.get(`/admin/events/${event.id}/checkins`)).items).toEqual([]);
});
