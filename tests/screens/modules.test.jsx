import { screen } from "@testing-library/react-native";

import { buildDeadline, buildModule, buildUser } from "@/tests/factories/content";
import { buildModuleProgress, buildProgress, buildResource } from "@/tests/factories/studies";
import { pressButton, pressControl, pullToRefresh } from "@/tests/support/actions";
import { api, renderApp, restartApp, setOnline } from "@/tests/support/app";

const DATABASES = buildModule();
const NETWORKS = buildModule({ code: "CS105", title: "Computer Networks", credits: 15 });
const SECURITY = buildModule({ code: "CS203", title: "Cyber Security", year: 2 });
const DETAIL_URL = `/modules/${DATABASES.id}`;

beforeEach(() => {
  api.state.modules = [DATABASES, NETWORKS, SECURITY];
});

describe("the list", () => {
  it("totals the credits of a term", async () => {
    await renderApp("/modules");

    expect(screen.getByRole("heading", { name: "Term two" })).toBeOnTheScreen();
    expect(screen.getByText("35 credits")).toBeOnTheScreen();
  });

  it("shows only the selected year", async () => {
    await renderApp("/modules");

    await pressControl("tab", "Year 2");

    expect(screen.getByText("Cyber Security")).toBeOnTheScreen();
    expect(screen.queryByText("Database Design")).not.toBeOnTheScreen();
  });

  it("starts on the student's programme year", async () => {
    await renderApp("/modules", { user: buildUser({ programmeYear: 2 }) });

    expect(screen.getByRole("tab", { name: "Year 2" })).toBeSelected();
  });
});

describe("the detail", () => {
  it("shows the code, credits, description and outcomes", async () => {
    await renderApp("/modules");

    await pressButton(/Database Design/);

    for (const text of ["CS104", "20 credits", DATABASES.description, ...DATABASES.outcomes]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it.each([
    ["resources", buildResource],
    ["deadlines", buildDeadline],
  ])("lists only the module's own %s", async (collectionName, buildRecord) => {
    api.state[collectionName] = [
      buildRecord({ title: "Normalisation", moduleId: DATABASES.id }),
      buildRecord({ title: "Subnetting", moduleId: NETWORKS.id }),
    ];

    await renderApp(DETAIL_URL);

    expect(screen.getByText("Normalisation")).toBeOnTheScreen();
    expect(screen.queryByText("Subnetting")).not.toBeOnTheScreen();
  });

  it("leads from a long resource list to Resources, filtered by the module", async () => {
    api.state.resources = [
      ...Array.from({ length: 11 }, () => buildResource({ moduleId: DATABASES.id })),
      buildResource({ moduleId: NETWORKS.id }),
    ];
    await renderApp(DETAIL_URL);

    await pressButton("See all 11");

    expect(screen.getAllByRole("link")).toHaveLength(11);
  });

  it("shows the student's status in the module", async () => {
    const user = buildUser();
    api.state.progressByStudentId[user.studentId] = buildProgress([
      buildModuleProgress(NETWORKS, { status: "failed" }),
      buildModuleProgress(DATABASES, { status: "passed" }),
    ]);

    await renderApp(DETAIL_URL, { user });

    expect(screen.getByText("Passed")).toBeOnTheScreen();
  });

  it("shows the module when its resources fail to load", async () => {
    api.intercept("GET /resources", () => Promise.reject(new Error("Network Error")));

    await renderApp(DETAIL_URL);

    expect(screen.getByText(DATABASES.description)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });

  it("says that a deleted module was removed", async () => {
    await renderApp(DETAIL_URL);
    api.state.modules = [NETWORKS];

    await pullToRefresh();

    expect(screen.getByText("This was removed")).toBeOnTheScreen();
  });

  it("does not report an uncached module as removed while offline", async () => {
    api.state.modules = [NETWORKS];
    await renderApp("/modules");
    await setOnline(false);

    await restartApp(DETAIL_URL);

    expect(screen.getByRole("heading", { name: "Can't reach the server" })).toBeOnTheScreen();
  });
});
