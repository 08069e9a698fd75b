import { screen } from "@testing-library/react-native";

import { buildDeadline, buildModule, buildUser } from "@/tests/factories/content";
import { buildGrade, buildModuleProgress, buildProgress } from "@/tests/factories/studies";
import { buildTask } from "@/tests/factories/tasks";
import { completeSignIn, pressButton, pullToRefresh } from "@/tests/support/actions";
import { api, renderApp, restartApp, setOnline } from "@/tests/support/app";
import { getOffsetTime } from "@/tests/support/times";

const STUDENT_ID = buildUser().studentId;
const DATABASES = buildModule();
const NETWORKS = buildModule({ code: "CS105", title: "Computer Networks" });

const renderStudies = (user = buildUser()) => renderApp("/studies", { user });

beforeEach(() => {
  api.state.modules = [DATABASES, NETWORKS];
  api.state.progressByStudentId[STUDENT_ID] = buildProgress([
    buildModuleProgress(DATABASES),
    buildModuleProgress(NETWORKS, { status: "not_started" }),
  ]);
});

it("shows the progress of the student's programme year", async () => {
  await renderStudies(buildUser({ programmeYear: 2 }));

  expect(screen.getByRole("img")).toHaveAccessibleName(/^Year 2/);
});

it("lists only the modules in progress", async () => {
  await renderStudies();

  expect(screen.getByText("Database Design")).toBeOnTheScreen();
  expect(screen.queryByText("Computer Networks")).not.toBeOnTheScreen();
});

it("shows a module's earliest upcoming deadline", async () => {
  api.state.deadlines = [-1, 4, 1].map((days) =>
    buildDeadline({ moduleId: DATABASES.id, dueAt: getOffsetTime({ days }) }),
  );

  await renderStudies();

  expect(screen.getByText("Next deadline tomorrow")).toBeOnTheScreen();
});

it.each([
  [74, "A", "Latest: 74 (A)"],
  [0, "", "Latest: 0"],
])("summarises score=%p and letter=%p as %p", async (score, letter, expectedText) => {
  api.state.gradesByStudentId[STUDENT_ID] = [buildGrade(DATABASES, { score, letter })];

  await renderStudies();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("counts the tasks due within a week", async () => {
  const user = buildUser();
  api.state.tasksByUserId[user.id] = [1, 5, 20].map((days) =>
    buildTask({ dueAt: getOffsetTime({ days }) }),
  );

  await renderStudies(user);

  expect(screen.getByText("2 due this week")).toBeOnTheScreen();
});

it.each([
  ["Your progress", "/progress"],
  ["Grades", "/grades"],
  ["Tasks", "/tasks"],
  ["Modules", "/modules"],
  ["Resources", "/resources"],
])("opens %p at %s", async (title, expectedPathname) => {
  await renderStudies();

  await pressButton(new RegExp(`^${title}`));

  expect(screen).toHavePathname(expectedPathname);
});

it("says that progress is unavailable after an offline restart", async () => {
  await renderStudies();
  await setOnline(false);

  await restartApp("/studies");

  expect(screen.getByText("Can't load your progress right now.")).toBeOnTheScreen();
});

it("replaces the unlinked notice by a pull once the account is linked", async () => {
  const user = buildUser({ studentId: null });
  await renderStudies(user);
  expect(screen.getByText("Your record isn't linked yet.")).toBeOnTheScreen();
  user.studentId = STUDENT_ID;

  await pullToRefresh();

  expect(screen.getByText("50%")).toBeOnTheScreen();
});

describe("for a guest", () => {
  it("marks the two private tiles", async () => {
    await renderApp("/studies");

    expect(screen.getAllByRole("button", { name: /Sign-in needed/ })).toHaveLength(2);
  });

  it("lists only the modules that have a deadline", async () => {
    api.state.deadlines = [buildDeadline({ moduleId: NETWORKS.id })];

    await renderApp("/studies");

    expect(screen.getByText("Computer Networks")).toBeOnTheScreen();
    expect(screen.queryByText("Database Design")).not.toBeOnTheScreen();
  });

  it("shows progress after a sign-in from the card", async () => {
    await renderApp("/studies");
    await pressButton("Sign in");

    await completeSignIn(buildUser());

    expect(screen.getByText("50%")).toBeOnTheScreen();
  });
});
