import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import { createApiClient, signInThroughApi, STUDENT_EMAIL } from "./support/api";
import {
  addRecord,
  fillForm,
  followLink,
  getInputTime,
  importLines,
  openConsolePath,
  pressButton,
  saveForm,
  signInToConsole,
} from "./support/console";
import { expect, test } from "./support/consoleFixtures";

const MODULE_VALUES = {
  Title: "Databases",
  Code: "CS104",
  Year: "Year 1",
  Term: "Term 2",
  Credits: "20",
};

// The first value of each case is the text that the app shows.
const CONTENT_CASES = [
  ["deadlines", "/calendar", { Title: "Database report", Due: getInputTime({ days: 3 }) }],
  [
    "events",
    "/calendar",
    {
      Title: "Careers fair",
      Venue: "Main Hall",
      Starts: getInputTime({ days: 3 }),
      Ends: getInputTime({ days: 4 }),
    },
  ],
  ["modules", "/modules", MODULE_VALUES],
  [
    "resources",
    "/resources",
    { Title: "Autumn exam", Type: "Past paper", "Web address": "https://college.example/exam" },
  ],
  ["clubs", "/connect?tab=clubs", { Name: "Robotics Club" }],
  [
    "contacts",
    "/connect?tab=staff",
    { Name: "Siân Lloyd", Role: "Lecturer", Email: "s.lloyd@college.example" },
  ],
  ["help", "/connect?tab=help", { Question: "Where can I print?", Answer: "In the library." }],
];

const importStudentList = (page) =>
  importLines(page, "Student list", [
    "Student ID,Email,Name,Year",
    `1234567,${STUDENT_EMAIL},Amara Okafor,1`,
  ]);

const addAttendance = async (page) => {
  await addRecord(page, "courses", { Code: "CS104", Title: "Databases" });
  for (const studentId of ["0045678", "1234567"])
    await addRecord(page, "attendance", {
      "Student ID": studentId,
      Course: "CS104 Databases",
      "Day of the class": "2025-01-15",
    });
};

for (const [section, appPath, values] of CONTENT_CASES)
  test(`a record added to ${section} appears in the app`, async ({
    consolePage,
    page,
    openApp,
  }) => {
    await addRecord(consolePage, section, values);

    await openApp(appPath);

    await expect(page.getByText(Object.values(values)[0]).filter({ visible: true })).toBeVisible();
  });

test("an urgent notice leads Home", async ({ consolePage, page, openApp }) => {
  await followLink(consolePage, "Post news");
  await saveForm(consolePage, {
    Headline: "Lab 2 is closed",
    Message: "Use B14.",
    Category: "Urgent",
  });
  await addRecord(consolePage, "news", {
    Headline: "New laptops",
    Message: "Borrow one.",
    Category: "Academic",
  });

  await openApp();

  await expect(page.getByText(/Lab 2 is closed|New laptops/)).toHaveText([
    /Lab 2 is closed/,
    /New laptops/,
  ]);
});

test("an imported grade appears in the app", async ({ consolePage, page, openApp }) => {
  await addRecord(consolePage, "modules", MODULE_VALUES);
  await importStudentList(consolePage);
  await importLines(consolePage, "Grades", [
    "Student ID,Module,Assessment,Score,Grade,Released",
    "1234567,CS104,Schema design,64,B,2025-01-15",
  ]);

  await openApp("/grades", { email: STUDENT_EMAIL });

  await expect(page.getByText("Schema design").filter({ visible: true })).toBeVisible();
});

test("an assigned task appears in the app", async ({ consolePage, page, openApp }) => {
  await importStudentList(consolePage);
  await addRecord(consolePage, "tasks", { Title: "Book a tutor meeting", "Whole year": "Year 1" });

  await openApp("/tasks", { email: STUDENT_EMAIL });

  await expect(page.getByRole("checkbox", { name: "Book a tutor meeting" })).toBeVisible();
});

test("a vote in the app shows in the poll's results", async ({ consolePage, page, openApp }) => {
  await addRecord(consolePage, "polls", {
    Question: "When should the lab open?",
    Options: "Evenings\nSaturdays",
    Closes: getInputTime({ days: 2 }),
  });
  await openApp("/voice");
  await page.getByRole("radio", { name: "Saturdays" }).click();
  await pressButton(page, "Vote");
  await expect(page.getByText("1 vote", { exact: true })).toBeVisible();

  await consolePage.reload();

  await expect(consolePage.getByRole("listitem")).toContainText("Evenings 0 0% Saturdays 1 100%");
});

test("feedback becomes an outcome in the app", async ({ consolePage, page, server, openApp }) => {
  await createApiClient(server).post("/feedback", {
    id: randomUUID(),
    topic: "Labs",
    text: "Lab 4 is too cold.",
    anonymous: true,
  });
  await openConsolePath(consolePage, "feedback");

  await followLink(consolePage, "Turn into an outcome");
  await saveForm(consolePage, { "You said": "Lab 4 is cold.", "We did": "We fixed the heating." });

  await openApp("/voice?tab=outcomes");
  await expect(page.getByText("We fixed the heating.").filter({ visible: true })).toBeVisible();
});

test.describe("on a ticket's page", () => {
  const ticketId = randomUUID();
  let student;

  test.beforeEach(async ({ consolePage, server }) => {
    student = await signInThroughApi(server, STUDENT_EMAIL);
    await student.post("/tickets", {
      id: ticketId,
      subject: "Laptop loan",
      body: "May I borrow one?",
    });
    await consolePage.reload();
    await followLink(consolePage, "Reply");
  });

  test("a reply arrives live in the app", async ({ consolePage, page, openApp }) => {
    await openApp(`/tickets/${ticketId}`, { email: STUDENT_EMAIL });
    await expect(page.getByText("May I borrow one?")).toBeVisible();

    await fillForm(consolePage, { "Your reply": "Collect it from C1." });
    await pressButton(consolePage, "Send reply");

    await expect(page.getByText("Collect it from C1.")).toBeVisible();
  });

  test("a student's message arrives as text, and the draft is kept", async ({ consolePage }) => {
    await fillForm(consolePage, { "Your reply": "Collect it" });

    await student.post(`/tickets/${ticketId}/messages`, {
      id: randomUUID(),
      body: "<b>Today?</b>",
    });

    await expect(consolePage.getByText("<b>Today?</b>")).toBeVisible();
    await expect(consolePage.getByLabel("Your reply")).toHaveValue("Collect it");
  });

  test("closing marks the ticket as closed", async ({ consolePage }) => {
    await pressButton(consolePage, "Close ticket");

    await expect(consolePage.getByRole("listitem")).toContainText("Closed");
  });
});

test("the attendance export follows the filter", async ({ consolePage }) => {
  await addAttendance(consolePage);
  await fillForm(consolePage, { "Student ID": "0045678" });
  await pressButton(consolePage, "Filter");
  await expect(consolePage.getByRole("listitem")).toHaveCount(1);

  const download = consolePage.waitForEvent("download");
  await followLink(consolePage, "Export");

  const content = await readFile(await (await download).path(), "utf8");
  expect(content.match(/\d{7}/g)).toEqual(["0045678"]);
});

test("only the confirmed attendance record is deleted", async ({ consolePage }) => {
  await addAttendance(consolePage);
  const rows = consolePage.getByRole("listitem");

  await pressButton(rows.filter({ hasText: "0045678" }), "Delete");
  await pressButton(consolePage.getByRole("dialog"), "Cancel");
  await pressButton(rows.filter({ hasText: "1234567" }), "Delete");
  await pressButton(consolePage.getByRole("dialog"), "Delete");

  await expect(rows).toHaveText([/0045678/]);
});

test("a colleague who is given access can sign in", async ({ consolePage, page, server }) => {
  await followLink(consolePage, "Staff access");
  await fillForm(consolePage, { "College email": "s.lloyd@college.example" });
  await pressButton(consolePage, "Give access");

  await signInToConsole(page, server, "s.lloyd@college.example");

  await pressButton(page, "Menu");
  await expect(page.getByText("s.lloyd@college.example")).toBeVisible();
});
