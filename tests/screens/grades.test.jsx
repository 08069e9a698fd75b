import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { LIGHT_COLORS } from "@/constants/theme";
import { STALE_TIME_MS } from "@/services/queryClient";
import { buildModule, buildUser } from "@/tests/factories/content";
import { buildGrade } from "@/tests/factories/studies";
import { completeSignIn, pressButton, pullToRefresh } from "@/tests/support/actions";
import {
  advanceTime,
  api,
  readStorage,
  renderApp,
  setForeground,
  setOnline,
} from "@/tests/support/app";
import { getOffsetTime } from "@/tests/support/times";

const STUDENT_ID = buildUser().studentId;
const OTHER_STUDENT = buildUser({
  email: "m.lin@college.example",
  studentId: "7654321",
  displayName: "Mei Lin",
});
const DATABASES = buildModule();
const NETWORKS = buildModule({ code: "CS105", title: "Computer Networks" });

const setGrades = (...grades) => {
  api.state.gradesByStudentId[STUDENT_ID] = grades;
};

const renderGrades = (user = buildUser()) => renderApp("/grades", { user });

const openScreen = async (href) => {
  act(() => router.navigate(href));
  await advanceTime();
};

/** Computes the next grades response at once, and delivers it when the returned function is called. */
const deferNextResponse = () => {
  let deliverResponse;
  const removeInterceptor = api.intercept("GET /me/grades", (getResponse) => {
    removeInterceptor();
    const response = getResponse();
    return new Promise((resolve) => (deliverResponse = () => resolve(response)));
  });
  return async () => {
    deliverResponse();
    await advanceTime();
  };
};

beforeEach(() => setGrades(buildGrade(DATABASES)));

describe("the list", () => {
  it("groups grades by module, with the most recently graded module first", async () => {
    setGrades(
      buildGrade(NETWORKS, { assessment: "Networks resit" }),
      buildGrade(DATABASES, { assessment: "Database exam" }),
      buildGrade(NETWORKS, { assessment: "Networks exam" }),
    );

    await renderGrades();

    expect(screen.getAllByText(/Networks|Database/).map(({ props }) => props.children)).toEqual([
      "Computer Networks",
      "Networks resit",
      "Networks exam",
      "Database Design",
      "Database exam",
    ]);
  });

  it.each([
    [0, "F", "0F"],
    [69.99, "B", "69.99B"],
    [64.5, "", "64.5"],
    [100, "Distinction", "Distinction100"],
  ])("shows score=%p and letter=%p unchanged", async (score, letter, expectedText) => {
    setGrades(buildGrade(DATABASES, { score, letter }));

    await renderGrades();

    expect(screen.getByRole("group")).toHaveTextContent(
      `SQL class testReleased 8 January${expectedText}`,
    );
  });

  it("gives a screen reader each grade as one phrase", async () => {
    await renderGrades();

    expect(screen.getByRole("group")).toHaveAccessibleName(
      "SQL class test, 74 out of 100, grade A, Released 8 January",
    );
  });

  it("drops a withdrawn grade when the screen is opened", async () => {
    await renderApp("/", { user: buildUser() });
    setGrades();

    await pressButton("See all grades");

    expect(screen.getByText("No grades yet")).toBeOnTheScreen();
  });

  it("reports a failed request, and not an empty list", async () => {
    api.intercept("GET /me/grades", () => Promise.reject(new Error("Network Error")));

    await renderGrades();

    expect(screen.getByRole("heading", { name: "Can't reach the server" })).toBeOnTheScreen();
  });
});

describe("the sync time", () => {
  it("has no warning at exactly 24 hours", async () => {
    api.state.gradesSyncedAt = getOffsetTime({ hours: -24, minutes: 1 });
    await renderGrades();

    await advanceTime(60_000);

    expect(screen.getByText("Last synced yesterday at 09:42")).toHaveStyle({
      color: LIGHT_COLORS.primary,
    });
  });

  it("warns in colour and words after 24 hours", async () => {
    api.state.gradesSyncedAt = getOffsetTime({ hours: -24, minutes: -1 });

    await renderGrades();

    expect(
      screen.getByText("Last synced yesterday at 09:40. Your grades may be out of date."),
    ).toHaveStyle({ color: LIGHT_COLORS.warning });
  });

  it("is absent before the first import", async () => {
    await renderGrades();

    expect(screen.queryByText(/Last synced/)).not.toBeOnTheScreen();
  });
});

describe("privacy", () => {
  it("requests no grades for a guest", async () => {
    await renderApp("/grades");

    expect(api.listRequests("GET /me/grades")).toEqual([]);
  });

  it("writes no grade to storage", async () => {
    await renderGrades();

    expect(screen.getByText("SQL class test")).toBeOnTheScreen();
    expect(await readStorage()).not.toContain("SQL class test");
  });

  it("returns to the sign-in prompt on a 401", async () => {
    await renderGrades();
    api.state.usersByToken.clear();

    await pullToRefresh();

    expect(screen.getByText("Sign in to see your grades")).toBeOnTheScreen();
    expect(screen.queryAllByText("SQL class test", { includeHiddenElements: true })).toEqual([]);
  });

  it("discards grades that arrive after another student has signed in", async () => {
    api.state.gradesByStudentId[OTHER_STUDENT.studentId] = [
      buildGrade(NETWORKS, { assessment: "Subnetting test" }),
    ];
    const deliverFirstResponse = deferNextResponse();
    await renderGrades();
    await openScreen("/settings");
    await pressButton("Sign out");
    await pressButton("Back");
    await pressButton("Sign in");
    await completeSignIn(OTHER_STUDENT);

    await deliverFirstResponse();

    expect(screen.getByText("Subnetting test")).toBeOnTheScreen();
    expect(screen.queryAllByText("SQL class test", { includeHiddenElements: true })).toEqual([]);
    expect(await readStorage()).not.toMatch(/SQL class test|Amara Okafor/);
  });

  it("hides the previous record as soon as the account's studentId changes", async () => {
    const user = buildUser();
    await renderGrades(user);
    await setForeground(false);
    await advanceTime(STALE_TIME_MS);
    user.studentId = OTHER_STUDENT.studentId;
    api.intercept("GET /me/grades", () => Promise.reject(new Error("Network Error")));

    await setForeground(true);

    expect(screen.queryAllByText("SQL class test", { includeHiddenElements: true })).toEqual([]);
  });
});

describe("an unlinked account", () => {
  it("is offered a ticket with its subject filled in", async () => {
    await renderGrades(buildUser({ studentId: null }));

    await pressButton("Open a ticket");

    expect(screen.getByLabelText("Subject")).toHaveDisplayValue("Please link my college record");
  });

  it("gets its grades by a pull once it is linked", async () => {
    const user = buildUser({ studentId: null });
    await renderGrades(user);
    user.studentId = STUDENT_ID;

    await pullToRefresh();

    expect(screen.getByText("SQL class test")).toBeOnTheScreen();
  });

  it("gets its grades by a revisit once it is linked", async () => {
    const user = buildUser({ studentId: null });
    await renderGrades(user);
    await pressButton("Back");
    user.studentId = STUDENT_ID;

    await openScreen("/grades");

    expect(screen.getByText("SQL class test")).toBeOnTheScreen();
  });

  it("is not assumed when the account fails to load", async () => {
    await setOnline(false);

    await renderGrades();

    expect(screen.getByRole("heading", { name: "Can't reach the server" })).toBeOnTheScreen();
  });
});

describe("Home", () => {
  it("shows only the newest grade", async () => {
    setGrades(buildGrade(NETWORKS, { assessment: "Subnetting test" }), buildGrade(DATABASES));

    await renderApp("/", { user: buildUser() });

    expect(screen.getByRole("button", { name: /out of 100/ })).toHaveTextContent(
      /^Subnetting testCS105/,
    );
  });

  it("has no grade section without a released grade", async () => {
    setGrades();

    await renderApp("/", { user: buildUser() });

    expect(screen.queryByText("Your latest grade")).not.toBeOnTheScreen();
  });
});
