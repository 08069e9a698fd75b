import { LONG_TITLE, test } from "./fixtures";
import { getOffsetTime, STUDENT_EMAIL, UNLINKED_EMAIL } from "../support/api";
import {
  createModule,
  importRecords,
  importStudentList,
  STUDENT_ID,
} from "../support/collegeRecords";
import { pressButton, suspendRequests, waitForText } from "../support/page";

const BUTTON_NAMES = {
  progress: /^Your progress/,
  grades: /^Grades/,
  modules: /^Modules/,
  resources: /^Resources/,
};

/** Opens each screen from Studies, and captures it as `${screenName}-${stateName}`. */
const captureScreens = async ({ page, capture }, stateName, expectedTextsByScreen) => {
  for (const [screenName, expectedText] of Object.entries(expectedTextsByScreen)) {
    const buttonName = BUTTON_NAMES[screenName];
    if (buttonName) await pressButton(page, buttonName);
    await waitForText(page, expectedText);
    await capture(`${screenName}-${stateName}`);
    if (buttonName) await pressButton(page, "Back");
  }
};

test("studies: loaded and offline", async ({ page, context, openApp, capture }) => {
  await openApp("/studies", { email: STUDENT_EMAIL });
  await captureScreens({ page, capture }, "loaded", {
    studies: "Studying now",
    progress: "Year one modules",
    grades: "Last synced",
    modules: "Term one",
    resources: "All resources",
  });
  await context.setOffline(true);
  await captureScreens({ page, capture }, "offline", {
    studies: "You're offline",
    grades: "You're offline",
  });
});

test("studies: guest, module detail and filters", async ({ page, openApp, capture }) => {
  await openApp("/studies");
  await captureScreens({ page, capture }, "guest", {
    studies: "Modules with deadlines",
    grades: "Sign in to see your grades",
  });
  await pressButton(page, "Database Design");
  await waitForText(page, "Past paper");
  await capture("module");
  await page.getByRole("link").last().scrollIntoViewIfNeeded();
  await capture("module-end");
  await pressButton(page, "Back");
  await pressButton(page, BUTTON_NAMES.resources);
  await page.getByLabel("Search resources").fill("zoology");
  await waitForText(page, "Nothing matches");
  await capture("resources-no-match");
});

test("studies: unlinked", async ({ page, openApp, capture }) => {
  await openApp("/studies", { email: UNLINKED_EMAIL });
  await captureScreens({ page, capture }, "unlinked", {
    studies: "isn't linked yet",
    grades: "Open a ticket",
  });
});

test("grades: stale sync", async ({ page, openApp, capture }) => {
  await page.clock.setFixedTime(getOffsetTime({ days: 2 }));
  await openApp("/grades", { email: STUDENT_EMAIL });
  await waitForText(page, "may be out of date");
  await capture("grades-stale");
});

test("studies: loading and failed", async ({ page, server, openApp, capture }) => {
  const failRequests = await suspendRequests(page, `${server.url}/**`);
  await openApp("/studies", { email: STUDENT_EMAIL });
  await captureScreens({ page, capture }, "loading", {
    studies: "Your results",
    modules: "Year 2",
  });
  failRequests();
  await captureScreens({ page, capture }, "failed", {
    studies: "Can't load your progress",
    progress: "Try again",
  });
});

test.describe("on an empty database", () => {
  test.use({ databaseContents: "empty" });

  test("studies: empty", async ({ page, staff, openApp, capture }) => {
    await importStudentList(staff);
    await openApp("/studies", { email: STUDENT_EMAIL });
    await captureScreens({ page, capture }, "empty", {
      studies: "No modules in progress",
      progress: "No progress to show yet",
      grades: "No grades yet",
      modules: "No modules yet",
      resources: "No resources yet",
    });
  });

  test("studies: long content", async ({ page, staff, openApp, capture }) => {
    const code = "COMP-10412-FOUNDTN";
    const releasedAt = getOffsetTime({ days: -40 });
    const module = await createModule(staff, code, {
      title: LONG_TITLE,
      description: LONG_TITLE,
      outcomes: [LONG_TITLE],
    });
    await staff.post("/admin/resources", {
      title: LONG_TITLE,
      type: "link",
      moduleId: module.id,
      url: "https://learning-resources.computing.college.example/",
    });
    await importStudentList(staff);
    await importRecords(staff, "grades", [
      `${STUDENT_ID},${code},Class test,0,,${releasedAt}`,
      `${STUDENT_ID},${code},Exam,100,A*,${releasedAt}`,
      `${STUDENT_ID},${code},"${LONG_TITLE}",88.25,Distinction,${releasedAt}`,
    ]);
    await importRecords(staff, "progress", [`${STUDENT_ID},${code},Failed,0`]);
    await openApp("/studies", { email: STUDENT_EMAIL });
    await captureScreens({ page, capture }, "long", {
      progress: "Failed",
      grades: "Distinction",
      modules: "Term one",
      resources: "All resources",
    });
    await openApp(`/modules/${module.id}`);
    await waitForText(page, "Failed");
    await capture("module-long");
  });
});
