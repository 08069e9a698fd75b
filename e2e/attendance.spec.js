import { randomUUID } from "node:crypto";

import { createApiClient, getOffsetTime } from "./support/api";
import { expect, test } from "./support/fixtures";

const createCourse = (staff) =>
  staff.post("/admin/courses", { code: "CS101", title: "Programming" });

const fillAttendanceForm = async (page, course) => {
  await page.getByRole("textbox", { name: "Student ID" }).fill("1234567");
  await page.getByRole("combobox", { name: "Course" }).selectOption(course.id);
};

test("acceptance 4: duplicate attendance shows Already recorded today", async ({
  page,
  server,
  staff,
  openApp,
}) => {
  const course = await createCourse(staff);
  const record = await createApiClient(server).post("/attendance", {
    id: randomUUID(),
    studentId: "1234567",
    courseId: course.id,
    recordedAt: getOffsetTime({}),
  });
  await openApp("/attendance");
  await fillAttendanceForm(page, course);

  await page.getByRole("button", { name: "Mark attendance" }).click();

  await expect(page.getByRole("heading", { name: "Already recorded today" })).toBeVisible();
  expect((await staff.get("/admin/attendance")).items).toMatchObject([{ id: record.id }]);
});

test("acceptance 12: offline attendance is uploaded with its original recordedAt", async ({
  page,
  context,
  staff,
  openApp,
}) => {
  const course = await createCourse(staff);
  const expectedRecordedAt = new Date(getOffsetTime({ hours: -2 }));
  await page.clock.setFixedTime(expectedRecordedAt);
  await openApp("/attendance");
  await fillAttendanceForm(page, course);
  await context.setOffline(true);
  await page.getByRole("button", { name: "Mark attendance" }).click();
  await expect(page.getByRole("heading", { name: "Waiting to send" })).toBeVisible();

  await page.clock.setFixedTime(new Date());
  await context.setOffline(false);

  await expect(page.getByRole("heading", { name: "Attendance recorded" })).toBeVisible();
  const { items } = await staff.get("/admin/attendance");
  expect(items.map(({ recordedAt }) => new Date(recordedAt))).toEqual([expectedRecordedAt]);
});
