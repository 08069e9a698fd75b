import { screen } from "@testing-library/react-native";

import { buildEvent } from "@/tests/factories/content";
import { pressButton, pressControl } from "@/tests/support/actions";
import { api, renderApp } from "@/tests/support/app";
import { GRANTED_PERMISSION, setCameraPermission } from "@/tests/support/fakeCamera";
import { getOffsetTime } from "@/tests/support/times";

jest.mock("expo-camera", () => require("@/tests/support/fakeCamera"));

beforeEach(() => setCameraPermission(GRANTED_PERMISSION));

it.each(["/", "/calendar"])("opens the scanner from an open event's row on %s", async (url) => {
  api.state.events = [buildEvent({ startAt: getOffsetTime({ minutes: -10 }) })];
  await renderApp(url);

  await pressButton("Check in to Tech careers fair");

  expect(screen.getByTestId("camera")).toBeOnTheScreen();
});

it("returns from class attendance to the scanner when the Check in tab is pressed", async () => {
  await renderApp("/check-in");
  await pressControl("tab", "Class attendance");
  await pressControl("tab", "News");

  await pressControl("tab", "Check in");

  expect(screen.getByTestId("camera")).toBeOnTheScreen();
});
