import { getOffsetTime, readSignInCode, STUDENT_EMAIL } from "./support/api";
import {
  createModule,
  importRecords,
  importStudentList,
  STUDENT_ID,
} from "./support/collegeRecords";
import { expect, test } from "./support/fixtures";
import { openDrawerLink } from "./support/page";

const RELEASED_AT = getOffsetTime({ days: -1 });

test("acceptance 1: a guest's Home leads with the urgent item, and Grades asks for a sign-in", async ({
  page,
  staff,
  openApp,
}) => {
  await staff.post("/admin/announcements", {
    title: "Lab 2 is closed",
    body: "Use room B14.",
    category: "urgent",
  });
  await staff.post("/admin/announcements", {
    title: "Lab rota",
    body: "Check your group.",
    category: "academic",
    pinned: true,
  });
  await staff.post("/admin/deadlines", { title: "Lab log", dueAt: getOffsetTime({ hours: 1 }) });

  await openApp();

  await expect(page.getByText(/^Lab /)).toHaveText(["Lab 2 is closed", "Lab log", "Lab rota"]);
  await openDrawerLink(page, "Grades");
  await expect(page.getByRole("heading", { name: "Sign in to see your grades" })).toBeVisible();
});

test("acceptance 3: the emailed code signs the student in, and Grades and Tasks load", async ({
  page,
  server,
  staff,
  openApp,
}) => {
  await createModule(staff, "CS104");
  await importStudentList(staff);
  await importRecords(staff, "grades", [`${STUDENT_ID},CS104,SQL class test,74,A,${RELEASED_AT}`]);
  await staff.post("/admin/tasks", { title: "Return the lab form", studentIds: [STUDENT_ID] });
  await openApp("/grades");
  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByLabel("College email").fill(STUDENT_EMAIL);
  await page.getByRole("button", { name: "Email me a code" }).click();
  await expect(page.getByText("Check your email")).toBeVisible();

  await page.getByLabel("6-digit code").fill(readSignInCode(server, STUDENT_EMAIL));

  await expect(page.getByRole("group", { name: "SQL class test, 74 out of 100" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await openDrawerLink(page, "Tasks");
  await expect(page.getByRole("checkbox", { name: "Return the lab form" })).toBeVisible();
});

test("acceptance 7: 60 passed credits show Year 1 at 50%", async ({ page, staff, openApp }) => {
  for (const code of ["CS101", "CS102", "CS103", "CS104"]) await createModule(staff, code);
  await importStudentList(staff);
  await importRecords(staff, "progress", [
    `${STUDENT_ID},CS101,Passed,20`,
    `${STUDENT_ID},CS102,Passed,20`,
    `${STUDENT_ID},CS103,Passed,20`,
    `${STUDENT_ID},CS104,In progress,10`,
  ]);

  await openApp("/progress", { email: STUDENT_EMAIL });

  const yearChart = page.getByRole("img", { name: "Year 1: 60 of 120 credits" });
  await expect(yearChart.getByText("50%")).toBeVisible();
  const getRectWidth = async (index) =>
    (await yearChart.locator("rect").nth(index).boundingBox()).width;
  await expect.poll(async () => (await getRectWidth(1)) / (await getRectWidth(0))).toBeCloseTo(0.5);
});

test("Grades shows only the student's own released grades", async ({ page, staff, openApp }) => {
  await createModule(staff, "CS104");
  await importStudentList(staff, ["7654321,m.lin@college.example,Mei Lin,1"]);
  await importRecords(staff, "grades", [
    `${STUDENT_ID},CS104,Quiz,0,F,${RELEASED_AT}`,
    `${STUDENT_ID},CS104,Missed test,ABS,,${RELEASED_AT}`,
    `${STUDENT_ID},CS104,Scheduled exam,81,A,${getOffsetTime({ hours: 1 })}`,
    `${STUDENT_ID},CS104,Unscheduled exam,62,B,`,
    `7654321,CS104,Quiz,93,A,${RELEASED_AT}`,
  ]);

  await openApp("/grades", { email: STUDENT_EMAIL });

  await expect(page.getByRole("group", { name: "out of 100" })).toHaveAccessibleName(
    /^Quiz, 0 out of 100, grade F/,
  );
});
