import { screen } from "@testing-library/react-native";

import { MOUNTED_STALE_TIME_MS } from "@/services/queryClient";
import { buildAnnouncement, buildUser } from "@/tests/factories/content";
import { pressButton, pressControl } from "@/tests/support/actions";
import { advanceTime, api, renderApp, restartApp, setForeground } from "@/tests/support/app";
import { receiveSocketEvent } from "@/tests/support/tickets";
import { NOW } from "@/tests/support/times";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils/dates";

// The second /announcements is the urgent category.
const HOME_URLS = ["/announcements", "/announcements", "/deadlines", "/events", "/polls", "/votes"];
const ACCOUNT_URLS = ["/me", "/me/grades", "/me/tasks", "/me/tickets"];

/** Resolves with the sorted URLs of the requests that action causes. */
const recordRequests = async (action) => {
  const urls = [];
  api.intercept("*", (getResponse, { url }) => {
    urls.push(url);
    return getResponse();
  });
  await action();
  return urls.sort();
};

const resumeAfter = async (durationMs) => {
  await setForeground(false);
  jest.setSystemTime(Date.now() + durationMs);
  await setForeground(true);
};

describe.each([
  ["a guest", undefined, HOME_URLS],
  ["a student", buildUser(), [...HOME_URLS, ...ACCOUNT_URLS]],
])("a minute after %s opened Home", (_name, user, expectedUrls) => {
  beforeEach(async () => {
    await renderApp("/", { user });
    await advanceTime(MINUTE_MS);
  });

  it("a launch requests only Home's content, the configuration and the modules", async () => {
    expect(await recordRequests(restartApp)).toEqual(
      [...expectedUrls, "/config", "/modules"].sort(),
    );
  });

  it("a return to the foreground requests only Home's content", async () => {
    expect(await recordRequests(() => resumeAfter(0))).toEqual([...expectedUrls].sort());
  });

  it("a tab change requests nothing", async () => {
    await pressControl("tab", /News/);
    await advanceTime(MINUTE_MS);

    expect(await recordRequests(() => pressControl("tab", /Home/))).toEqual([]);
  });
});

it("refreshes the mounted tabs at a tab change after five minutes", async () => {
  await renderApp();
  await pressControl("tab", /News/);
  await advanceTime(MOUNTED_STALE_TIME_MS);

  expect(await recordRequests(() => pressControl("tab", /Home/))).toEqual(HOME_URLS);
});

it("refreshes the rarely changing lists after an hour", async () => {
  await renderApp();

  expect(await recordRequests(() => resumeAfter(HOUR_MS))).toEqual(
    expect.arrayContaining(["/config", "/modules", "/courses", "/resources", "/outcomes"]),
  );
});

it("refreshes the courses when the attendance form opens", async () => {
  await renderApp();

  expect(await recordRequests(() => restartApp("/attendance"))).toContain("/courses");
});

it("refreshes Home after a clock that was ahead has been corrected", async () => {
  jest.setSystemTime(NOW + DAY_MS);
  await renderApp();

  expect(await recordRequests(() => resumeAfter(-DAY_MS))).toEqual(HOME_URLS);
});

it("shows an announcement that was published during a short socket outage", async () => {
  await renderApp();
  api.state.announcements = [buildAnnouncement()];
  await advanceTime(10_000);

  await receiveSocketEvent("connect");

  expect(screen.getByText("Choose your project")).toBeOnTheScreen();
});

it("shows an urgent announcement that was published just before the socket connected", async () => {
  await renderApp();
  api.state.announcements = [buildAnnouncement({ category: "urgent", title: "Lab 2 is closed" })];

  await receiveSocketEvent("connect");
  await advanceTime(2000);

  expect(screen.getByText("Lab 2 is closed")).toBeOnTheScreen();
});

describe("a list, after one of its records was opened,", () => {
  const openRecordAndReturn = async () => {
    await pressButton(/Choose your project/);
    await pressButton("Back");
  };

  beforeEach(async () => {
    api.state.announcements = [buildAnnouncement()];
    await renderApp("/news");
  });

  it("shows the record's change", async () => {
    api.state.announcements[0].title = "Projects are allocated";

    await openRecordAndReturn();

    expect(screen.getByText("Projects are allocated")).toBeOnTheScreen();
  });

  it("omits the record if it was removed", async () => {
    api.state.announcements = [];

    await openRecordAndReturn();

    expect(screen.queryByText("Choose your project")).toBeNull();
  });

  it("is not refetched if the record is unchanged", async () => {
    expect(await recordRequests(openRecordAndReturn)).not.toContain("/announcements");
  });
});
