import { screen } from "@testing-library/react-native";

import { buildModule, buildUser } from "@/tests/factories/content";
import { buildModuleProgress, buildProgress } from "@/tests/factories/studies";
import { api, readStorage, renderApp } from "@/tests/support/app";

const renderProgress = (overrides) => {
  const user = buildUser();
  api.state.progressByStudentId[user.studentId] = buildProgress([
    buildModuleProgress(buildModule(), overrides),
  ]);
  return renderApp("/progress", { user });
};

it("gives each year's bar a text equivalent", async () => {
  await renderProgress();

  const [firstYear, secondYear] = screen.getAllByRole("img");
  expect(firstYear).toHaveAccessibleName("Year 1: 60 of 120 credits, 50%");
  expect(secondYear).toHaveAccessibleName("Year 2: 0 of 120 credits, 0%");
});

it.each([
  ["not_started", "Not started"],
  ["in_progress", "In progress"],
  ["passed", "Passed"],
  ["failed", "Failed"],
])("labels status=%s as %p", async (status, expectedLabel) => {
  await renderProgress({ status });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it("shows the credits earned by a partial pass", async () => {
  await renderProgress({ status: "passed", creditsEarned: 10 });

  expect(screen.getByText("CS104 · 10 of 20 credits")).toBeOnTheScreen();
});

it("writes no progress to storage", async () => {
  await renderProgress();

  expect(screen.getByText("In progress")).toBeOnTheScreen();
  expect(await readStorage()).not.toContain("creditsEarned");
});

it("asks a guest to sign in", async () => {
  await renderApp("/progress");

  expect(screen.getByText("Sign in to see your progress")).toBeOnTheScreen();
});

it("explains an unlinked record, and draws no chart", async () => {
  await renderApp("/progress", { user: buildUser({ studentId: null }) });

  expect(screen.getByText("Your record isn't linked yet")).toBeOnTheScreen();
  expect(screen.queryAllByRole("img")).toEqual([]);
});

it("has an empty state while there are no modules", async () => {
  await renderApp("/progress", { user: buildUser() });

  expect(screen.getByText("No progress to show yet")).toBeOnTheScreen();
});
