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

test("reminders", async ({ page, staff, openApp, capture }) => {
  await staff.post("/admin/deadlines", { title: LONG_TITLE, dueAt: getOffsetTime({ hours: 2 }) });
  await openApp("/calendar");
  await page.getByRole("switch", { name: LONG_TITLE }).click();
  await capture("reminder-bell-too-late");
  await page.getByRole("button", { name: LONG_TITLE }).click();
  await page.getByRole("radio", { name: "3 days" }).click();
  await page.setViewportSize({ width: 320, height: 640 });
  await page.getByRole("radio", { name: "3 days" }).scrollIntoViewIfNeeded();
  await capture("reminder-card-too-late");
  await page.getByRole("radio", { name: "1 hour" }).click();
  await page.getByRole("switch", { name: "Choose how long before" }).click();
  await capture("reminder-card-set");
  await page.goBack();
  await expect(page.getByRole("switch", { name: LONG_TITLE })).toBeChecked();
  await capture("reminder-bell-set");
});
