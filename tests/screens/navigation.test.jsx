import { screen } from "@testing-library/react-native";

import { createResponse } from "@/dev/fakeApi/responses";
import { buildEvent } from "@/tests/factories/content";
import { pressButton, pressControl } from "@/tests/support/actions";
import { api, renderApp } from "@/tests/support/app";

it("switches tabs", async () => {
  await renderApp();

  await pressControl("tab", "News");

  expect(screen).toHavePathname("/news");
});

it("opens a section from the drawer", async () => {
  await renderApp();
  await pressButton("Open menu");

  await pressControl("link", "Settings");

  expect(screen).toHavePathname("/settings");
});

it("marks the four private sections for a guest", async () => {
  await renderApp();

  await pressButton("Open menu");

  expect(screen.getAllByRole("link", { name: /sign-in needed/ })).toHaveLength(4);
});

it("goes back to Home from a deep link", async () => {
  api.state.events = [buildEvent()];
  await renderApp(`/events/${api.state.events[0].id}`);

  await pressButton("Back");

  expect(screen).toHavePathname("/");
});

it("leads from an unknown link to Home", async () => {
  await renderApp("/unknown");

  await pressButton("Go to Home");

  expect(screen).toHavePathname("/");
});

it("recovers from a render error that cached data caused", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const restoreApi = api.intercept("GET /announcements", () =>
    createResponse({ items: [{ id: "malformed" }] }),
  );
  await renderApp("/news");
  consoleError.mockRestore();
  restoreApi();

  await pressButton("Try again");

  expect(screen.getByRole("tab", { name: "News" })).toBeOnTheScreen();
});
