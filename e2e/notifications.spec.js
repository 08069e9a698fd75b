import { getOffsetTime } from "./support/api";
import { expect, test } from "./support/fixtures";

const DAY_MS = 86_400_000;

const getNotificationState = (page) =>
  page.evaluate(() => globalThis.homerowDevServices.notificationService.state);

test("the real PushService raises an exams notice but not an earlier events notice", async ({
  page,
  staff,
  openApp,
}) => {
  await openApp("/settings", { pushService: "live" });
  const registration = page.waitForResponse("**/notification-preferences");
  await page.getByRole("switch", { name: "Exams" }).click();
  await registration;

  await staff.post("/admin/announcements", {
    title: "Game jam",
    body: "Join a team.",
    category: "events",
  });
  await staff.post("/admin/announcements", {
    title: "Exam timetable is out",
    body: "Check your rooms.",
    category: "exams",
  });
  await page.getByRole("button", { name: "Open", exact: true }).click();

  await expect(page.getByRole("heading", { name: "Exam timetable is out" })).toBeVisible();
  expect((await getNotificationState(page)).presented).toMatchObject([
    { title: "Exam timetable is out" },
  ]);
});

test("an urgent announcement appears on an open Home without an opt-in", async ({
  page,
  staff,
  openApp,
}) => {
  await openApp();
  await expect(page.getByText(/Last updated/)).toBeVisible();

  await staff.post("/admin/announcements", {
    title: "Lab 2 is closed",
    body: "Use room B14.",
    category: "urgent",
  });

  await expect(page.getByText("Lab 2 is closed")).toBeVisible();
});

test("a reminder follows a deadline that staff move", async ({ page, staff, openApp }) => {
  const { id } = await staff.post("/admin/deadlines", {
    title: "Report",
    dueAt: getOffsetTime({ days: 2 }),
  });
  await openApp(`/deadlines/${id}`);
  await page.getByRole("switch", { name: "Remind me" }).click();

  const dueAt = getOffsetTime({ days: 5 });
  await staff.put(`/admin/deadlines/${id}`, { title: "Report", dueAt });

  await expect
    .poll(() => getNotificationState(page))
    .toMatchObject({ scheduled: [{ triggerTime: Date.parse(dueAt) - DAY_MS }] });
});
