import { screen } from "@testing-library/react-native";

import { buildDeadline, buildEvent } from "@/tests/factories/content";
import { pressButton, pressControl } from "@/tests/support/actions";
import { api, renderApp } from "@/tests/support/app";
import { getOffsetTime } from "@/tests/support/times";

beforeEach(() => {
  api.state.events = [buildEvent({ startAt: getOffsetTime({ minutes: -10 }) })];
  api.state.deadlines = [buildDeadline({ dueAt: getOffsetTime({ days: 3 }) })];
});

it("groups an event in progress and a deadline under their days", async () => {
  await renderApp("/calendar");

  const texts = screen.getAllByText(/^(Today|Thursday|Tech careers fair|Database design report)$/);
  expect(texts.map((element) => element.props.children)).toEqual([
    "Today",
    "Tech careers fair",
    "Thursday",
    "Database design report",
  ]);
});

it.each([
  ["the Deadlines filter", "radio", "Deadlines"],
  ["a later day in the week strip", "button", "Thursday 14 January, 1 item"],
])("hides today's event after choosing %s", async (_name, role, name) => {
  await renderApp("/calendar");

  await pressControl(role, name);

  expect(screen.queryByText("Tech careers fair")).not.toBeOnTheScreen();
  expect(screen.getByText("Database design report")).toBeOnTheScreen();
});

it("opens a deadline's detail", async () => {
  await renderApp("/calendar");

  await pressButton(/^Database design report/);

  expect(screen.getByText("Hand in one PDF.")).toBeOnTheScreen();
});

it.each([
  ["row", () => "/calendar"],
  ["detail", (id) => `/deadlines/${id}`],
])("shows a change notice on a moved deadline's %s", async (_name, getUrl) => {
  api.state.deadlines[0].previousDueAt = "2027-01-15T12:00:00Z";

  await renderApp(getUrl(api.state.deadlines[0].id));

  expect(screen.getByText("Moved from Friday 15 January")).toBeOnTheScreen();
});

it("mounts fewer than 50 of 2,000 rows at first", async () => {
  api.state.deadlines = Array.from({ length: 2000 }, () => buildDeadline());

  await renderApp("/calendar");

  expect(screen.getAllByText("Database design report").length).toBeLessThan(50);
});
