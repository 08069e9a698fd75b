import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Linking } from "react-native";

import { pressButton } from "@/tests/support/actions";
import { renderApp } from "@/tests/support/app";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const openSubscriptionSheet = async () => {
  await renderApp("/calendar");
  await pressButton("Add to my calendar");
};

it("opens the feed as a webcal: link", async () => {
  Linking.openURL.mockResolvedValueOnce(true);
  await openSubscriptionSheet();

  await pressButton("Subscribe");

  expect(Linking.openURL).toHaveBeenCalledWith("webcal://homerow.college.example/calendar.ics");
});

it("points to the https address when no app handles webcal:", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("No Activity found to handle Intent"));
  await openSubscriptionSheet();

  await pressButton("Subscribe");

  expect(screen.getByRole("alert")).toHaveTextContent(/Use the address below/);
});

it("copies the https address", async () => {
  await openSubscriptionSheet();

  await pressButton("Copy address");

  expect(setStringAsync).toHaveBeenCalledWith("https://homerow.college.example/calendar.ics");
});
