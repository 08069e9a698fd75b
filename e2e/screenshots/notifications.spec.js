import { expect, LONG_TITLE, test } from "./fixtures";
import { getOffsetTime, STUDENT_EMAIL } from "../support/api";

test("settings", async ({ page, context, openApp, capture }) => {
  await openApp("/settings", { email: STUDENT_EMAIL, pushService: "live" });
  await page.getByRole("switch", { name: "Urgent" }).click();
  await page.getByRole("switch", { name: "Exams" }).click();
  await expect(page.getByText(STUDENT_EMAIL)).toBeVisible();
  await capture("settings");
  await context.setOffline(true);
  await page.getByRole("switch", { name: "Events" }).click();
  await expect(page.getByText(/Saved on this phone/)).toBeVisible();
  await capture("settings-offline");
});

test("settings without permission", async ({ page, openApp, capture }) => {
  await openApp("/settings", { notificationPermission: "denied" });
  await expect(page.getByRole("button", { name: "Open Settings" })).toBeVisible();
  await capture("settings-denied");
});

test("reminder bells", async ({ page, staff, openApp, capture }) => {
  await staff.post("/admin/deadlines", { title: LONG_TITLE, dueAt: getOffsetTime({ hours: 2 }) });
  await openApp("/calendar");
  const bell = page.getByRole("switch", { name: LONG_TITLE });
  await bell.click();
  await capture("reminder-bell-too-late");
  await bell.click();
  await page.getByRole("button", { name: "Use 1 hour" }).click();
  await expect(bell).toBeChecked();
  await capture("reminder-bell-set");
});

test("reminder card", async ({ page, staff, openApp, capture }) => {
  const { id } = await staff.post("/admin/events", {
    title: "Game jam",
    venue: "Lab 4",
    startAt: getOffsetTime({ days: 2 }),
    endAt: getOffsetTime({ days: 2, hours: 2 }),
  });
  await openApp(`/events/${id}`);
  await page.getByRole("radio", { name: "3 days" }).click();
  await capture("reminder-card-too-late");
  await page.getByRole("button", { name: "Use 1 day" }).click();
  await expect(page.getByRole("switch", { name: "Remind me" })).toBeChecked();
  await capture("reminder-card-set");
});
