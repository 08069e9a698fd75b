import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Linking } from "react-native";

import { buildClub, buildFaq, buildStaffContact } from "@/tests/factories/directory";
import { enterText, pressButton, pressControl } from "@/tests/support/actions";
import { advanceTime, api, renderApp, setOnline } from "@/tests/support/app";

const club = buildClub();
const faq = buildFaq();

beforeEach(() => {
  api.state.clubs = [club];
  api.state.faqs = [faq];
  api.state.staffContacts = [
    buildStaffContact(),
    buildStaffContact({ name: "Siân Lloyd", role: "Lecturer, networks" }),
  ];
});

const openClubLink = async ({ id }) => {
  act(() => router.navigate(`/clubs/${id}`));
  await advanceTime();
};

it("keeps the selected tab in the route", async () => {
  await renderApp("/connect");

  await pressControl("tab", "Help");

  expect(screen).toHavePathnameWithParams("/connect?tab=help");
});

it("selects the first tab for an unknown tab parameter", async () => {
  await renderApp("/connect?tab=unknown");

  expect(screen.getByRole("tab", { name: "Clubs" })).toBeSelected();
});

it("opens a club from the cached list when offline", async () => {
  await renderApp("/connect");
  await setOnline(false);

  await pressButton(/Code Club/);

  expect(screen.getByText(club.description)).toBeOnTheScreen();
});

it("says that a cached club was removed", async () => {
  await renderApp("/connect");
  api.state.clubs = [];

  await pressButton(/Code Club/);

  expect(screen.getByText("This was removed")).toBeOnTheScreen();
});

it("opens a link to a club that is newer than the cached list", async () => {
  await renderApp("/connect");
  const newClub = buildClub({ name: "Robotics Club" });
  api.state.clubs = [club, newClub];

  await openClubLink(newClub);

  expect(screen.getByRole("heading", { name: "Robotics Club" })).toBeOnTheScreen();
});

it("does not report an uncached club as removed when offline", async () => {
  await renderApp("/connect");
  await setOnline(false);

  await openClubLink(buildClub());

  expect(screen.getByText("Can't reach the server")).toBeOnTheScreen();
});

it.each(["sian", "netw"])("finds staff by the search text %s", async (searchText) => {
  await renderApp("/connect?tab=staff");

  await enterText("Search staff", searchText);

  expect(screen.getByText("Siân Lloyd")).toBeOnTheScreen();
  expect(screen.queryByText("Helen Brandt")).not.toBeOnTheScreen();
});

it("offers to clear a staff search that matches nothing", async () => {
  await renderApp("/connect?tab=staff");
  await enterText("Search staff", "astronomy");

  await pressButton("Clear search");

  expect(screen.getByText("Helen Brandt")).toBeOnTheScreen();
});

it("starts an email to a member of staff", async () => {
  await renderApp("/connect?tab=staff");

  await pressButton("Email Helen Brandt");

  expect(Linking.openURL).toHaveBeenLastCalledWith("mailto:h.brandt@college.example");
});

it("shows the address when the phone has no email app", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("No activity handles mailto"));
  await renderApp("/connect?tab=staff");

  await pressButton("Email Helen Brandt");

  expect(screen.getByText(/Write to h.brandt@college.example/)).toBeOnTheScreen();
});

it("expands a help answer", async () => {
  await renderApp("/connect?tab=help");

  await pressButton(faq.question);

  expect(screen.getByRole("button", { name: faq.question })).toBeExpanded();
  expect(screen.getByText(faq.answer)).toBeOnTheScreen();
});

it("collapses an expanded help answer", async () => {
  await renderApp("/connect?tab=help");
  await pressButton(faq.question);

  await pressButton(faq.question);

  expect(screen.queryByText(faq.answer)).not.toBeOnTheScreen();
});

it.each([
  [/Email us/, "mailto:computing@college.example"],
  [/Call us/, "tel:02079460142"],
])("opens the contact link %s for a guest", async (name, expectedUrl) => {
  await renderApp("/connect?tab=contact");

  await pressControl("link", name);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it("offers no call when the department has no phone number", async () => {
  api.state.config.departmentPhone = null;

  await renderApp("/connect?tab=contact");

  expect(screen.getByText("Email us")).toBeOnTheScreen();
  expect(screen.queryByText("Call us")).not.toBeOnTheScreen();
});

it("offers a new support ticket", async () => {
  await renderApp("/connect?tab=contact");

  await pressButton(/Open a support ticket/);

  expect(screen).toHavePathname("/tickets/new");
});
