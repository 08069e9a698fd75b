import { fireEvent, screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { FlatList } from "react-native";

import { buildAnnouncement } from "@/tests/factories/content";
import { pressButton, pressControl } from "@/tests/support/actions";
import { advanceTime, api, readStorage, renderApp, setOnline } from "@/tests/support/app";

jest.mock("expo-web-browser");

beforeEach(() => {
  api.state.announcements = [
    buildAnnouncement({
      title: "Exam timetable",
      category: "exams",
      attachmentUrl: "https://college.example/timetable.pdf",
    }),
    buildAnnouncement({ title: "Game jam", category: "events" }),
  ];
});

const loadSecondPage = async () => {
  api.state.announcements = Array.from({ length: 60 }, (_, index) =>
    buildAnnouncement({ title: `Notice ${index}` }),
  );
  await renderApp("/news");
  fireEvent(screen.UNSAFE_getByType(FlatList), "endReached");
  await advanceTime();
};

it.each([
  ["online", true],
  ["offline", false],
])("filters by category when %s", async (_name, isOnline) => {
  await renderApp("/news");
  await setOnline(isOnline);

  await pressControl("radio", "Exams");

  expect(screen.getByText("Exam timetable")).toBeOnTheScreen();
  expect(screen.queryByText("Game jam")).not.toBeOnTheScreen();
});

it("offers to clear a filter that matches nothing", async () => {
  await renderApp("/news");
  await pressControl("radio", "Urgent");

  await pressButton("Show all news");

  expect(screen.getByText("Game jam")).toBeOnTheScreen();
});

it("loads the next page at the end of the list", async () => {
  await loadSecondPage();

  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(60);
});

it("stores only the first page", async () => {
  await loadSecondPage();

  expect((await readStorage()).match(/Notice \d+/g)).toHaveLength(50);
});

it("opens a detail from the cached list when offline", async () => {
  await renderApp("/news");
  await setOnline(false);

  await pressButton(/Game jam/);

  expect(screen.getByText("Monday 11 January at 07:41")).toBeOnTheScreen();
});

it("opens an attachment in the in-app browser", async () => {
  await renderApp(`/announcements/${api.state.announcements[0].id}`);

  await pressControl("link", /Open attachment/);

  expect(openBrowserAsync).toHaveBeenCalledWith(
    "https://college.example/timetable.pdf",
    expect.anything(),
  );
});

it("says that a cached announcement was removed", async () => {
  await renderApp("/news");
  api.state.announcements = [];

  await pressButton(/Game jam/);

  expect(screen.getByText("This was removed")).toBeOnTheScreen();
});
