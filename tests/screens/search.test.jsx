import { screen } from "@testing-library/react-native";

import { createErrorResponse } from "@/dev/fakeApi/responses";
import {
  buildAnnouncement,
  buildDeadline,
  buildEvent,
  buildModule,
} from "@/tests/factories/content";
import { buildClub, buildFaq, buildStaffContact } from "@/tests/factories/directory";
import { buildResource } from "@/tests/factories/studies";
import { enterText, pressButton } from "@/tests/support/actions";
import { api, renderApp, restartApp, setOnline } from "@/tests/support/app";

const enterSearchText = (text) => enterText("Search Homerow", text);

it("searches all eight lists offline, after one launch on Home", async () => {
  Object.assign(api.state, {
    announcements: [buildAnnouncement({ title: "Python news" })],
    events: [buildEvent({ title: "Python event" })],
    deadlines: [buildDeadline({ title: "Python deadline" })],
    modules: [buildModule({ title: "Python module" })],
    resources: [buildResource({ title: "Python resource" })],
    clubs: [buildClub({ name: "Python club" })],
    staffContacts: [buildStaffContact({ name: "Python lecturer" })],
    faqs: [buildFaq({ question: "Python question" })],
  });
  await renderApp();
  await setOnline(false);
  await restartApp();
  await pressButton("Search");

  await enterSearchText("pythn");

  expect(screen.getAllByText(/^Python /)).toHaveLength(8);
});

it("opens a deadline found by its module code", async () => {
  api.state.modules = [buildModule()];
  api.state.deadlines = [buildDeadline({ moduleId: api.state.modules[0].id })];
  await renderApp("/search");
  await enterSearchText("cs104");

  await pressButton(/Database design report/);

  expect(screen).toHavePathname(`/deadlines/${api.state.deadlines[0].id}`);
});

it("searches the other lists when one fails to load", async () => {
  api.state.clubs = [buildClub()];
  api.intercept("GET /faqs", () => createErrorResponse(503, "database_unavailable"));
  await renderApp("/search");

  await enterSearchText("code");

  expect(screen.getByText("Code Club")).toBeOnTheScreen();
});

it("offers to clear a search that matches nothing", async () => {
  await renderApp("/search");
  await enterSearchText("quidditch");

  await pressButton("Clear search");

  expect(screen.getByLabelText("Search Homerow")).toHaveDisplayValue("");
});
