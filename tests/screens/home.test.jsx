import { screen } from "@testing-library/react-native";

import {
  buildAnnouncement,
  buildDeadline,
  buildEvent,
  buildModule,
} from "@/tests/factories/content";
import { pressButton, pullToRefresh } from "@/tests/support/actions";
import { api, renderApp, restartApp } from "@/tests/support/app";
import { getOffsetTime } from "@/tests/support/times";

it("orders urgent news, deadlines, events and the latest news", async () => {
  api.state.announcements = [
    buildAnnouncement({ title: "Item news" }),
    buildAnnouncement({ title: "Item urgent", category: "urgent" }),
  ];
  api.state.events = [buildEvent({ title: "Item event" })];
  api.state.deadlines = [buildDeadline({ title: "Item deadline" })];

  await renderApp();

  const titles = screen.getAllByText(/^Item /).map((element) => element.props.children);
  expect(titles).toEqual(["Item urgent", "Item deadline", "Item event", "Item news"]);
});

it("names a deadline's module", async () => {
  api.state.modules = [buildModule()];
  api.state.deadlines = [buildDeadline({ moduleId: api.state.modules[0].id })];

  await renderApp();

  expect(screen.getByText("CS104 · 09:41")).toBeOnTheScreen();
});

it("says when there are no upcoming deadlines", async () => {
  await renderApp();

  expect(screen.getByText("No upcoming deadlines")).toBeOnTheScreen();
});

it("opens an event in progress with its check-in button", async () => {
  api.state.events = [buildEvent({ startAt: getOffsetTime({ minutes: -10 }) })];
  await renderApp();

  await pressButton(/Main Hall/);

  expect(screen.getByRole("button", { name: "Check in" })).toBeOnTheScreen();
});

it("shows new content after a pull", async () => {
  await renderApp();
  api.state.announcements = [buildAnnouncement()];

  await pullToRefresh();

  expect(screen.getByText("Choose your project")).toBeOnTheScreen();
});

it("shows cached content before any request finishes", async () => {
  api.state.announcements = [buildAnnouncement()];
  await renderApp();
  api.intercept("*", () => new Promise(() => {}));

  await restartApp();

  expect(screen.getByText("Choose your project")).toBeOnTheScreen();
});
