import { screen } from "@testing-library/react-native";

import { createErrorResponse, createResponse } from "@/dev/fakeApi/responses";
import { buildAnnouncement } from "@/tests/factories/content";
import { pressButton, pullToRefresh } from "@/tests/support/actions";
import { api, readStorage, renderApp, restartApp, setOnline } from "@/tests/support/app";
import { getOffsetTime } from "@/tests/support/times";

const FAILURES = [
  ["a Wi-Fi login page", () => createResponse("<html>Sign in to Wi-Fi</html>")],
  ["another service's JSON", () => createResponse({ status: "ok" })],
  ["a 503", () => createErrorResponse(503, "database_unavailable")],
  ["a timeout", () => Promise.reject(new Error("timeout of 15000ms exceeded"))],
];

beforeEach(() => {
  api.state.announcements = [buildAnnouncement()];
});

it("shows a skeleton while nothing is cached", async () => {
  api.intercept("*", () => new Promise(() => {}));

  await renderApp("/news");

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

it.each(FAILURES)("shows the error state after %s with nothing cached", async (_name, fail) => {
  api.intercept("*", fail);

  await renderApp("/news");

  expect(screen.getByText("Can't reach the server")).toBeOnTheScreen();
});

it.each(FAILURES)("keeps the cached list after %s", async (_name, fail) => {
  await renderApp("/news");
  api.intercept("*", fail);

  await pullToRefresh();

  expect(screen.getByText("Choose your project")).toBeOnTheScreen();
  expect(screen.getByText("Can't reach the server. Last updated 09:41")).toBeOnTheScreen();
});

it("loads the list when Try again succeeds", async () => {
  const restoreApi = api.intercept("*", () => createErrorResponse(503, "database_unavailable"));
  await renderApp("/news");
  restoreApi();

  await pressButton("Try again");

  expect(screen.getByText("Choose your project")).toBeOnTheScreen();
});

it("loads the list on reconnect", async () => {
  await setOnline(false);
  await renderApp("/news");

  await setOnline(true);

  expect(screen.getByText("Choose your project")).toBeOnTheScreen();
});

it("keeps the cache through two offline launches a month later", async () => {
  await renderApp("/news");
  await setOnline(false);
  jest.setSystemTime(Date.parse(getOffsetTime({ days: 30 })));

  await restartApp("/news");
  await restartApp("/news");

  expect(screen.getByText("You're offline. Last updated 11 January at 09:41")).toBeOnTheScreen();
});

it("keeps the stored cache under Android's 2 MB limit", async () => {
  api.state.announcements = Array.from({ length: 50 }, () =>
    buildAnnouncement({ body: "語".repeat(20_000) }),
  );

  await renderApp("/news");

  expect(Buffer.byteLength(await readStorage())).toBeLessThan(2_000_000);
});
