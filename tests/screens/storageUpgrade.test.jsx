// The fixture is what version 1 wrote to a phone. Never edit it: add a `migrate` function instead.

import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { createPushService } from "@/services/push";
import { useSettingsStore } from "@/stores/settings";
import { buildUser } from "@/tests/factories/content";
import { buildCategories } from "@/tests/factories/notifications";
import { api, renderApp, services, setOnline } from "@/tests/support/app";
import storedValues from "@/tests/support/storageVersion1.json";

const { deviceId, token, userId } = storedValues["homerow.session"].state;

beforeEach(() =>
  AsyncStorage.multiSet(
    Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
  ),
);

describe("offline, version 1 storage", () => {
  beforeEach(() => setOnline(false));

  it("opens without a warning", async () => {
    await renderApp();

    expect(screen.queryByText(/couldn't be read/)).toBeNull();
  });

  it.each([
    ["/settings", "Amara Okafor"],
    ["/", "Choose your project"],
    ["/calendar", "Tech careers fair"],
    ["/calendar", "Database design report"],
    ["/modules", "Database Design"],
    ["/resources", "Summer exam paper"],
    ["/attendance", "Mark attendance"],
    ["/attendance/history", "CS104 Database Design"],
    ["/tasks", "Update my CV"],
    ["/tasks", "Buy a USB stick"],
    ["/voice", "When should the open lab run?"],
    ["/voice?tab=outcomes", "Your feedback led to this"],
    ["/connect?tab=clubs", "Code Club"],
    ["/connect?tab=staff", "Helen Brandt"],
    ["/connect?tab=help", "Do I need to sign in?"],
    ["/connect?tab=contact", "computing@college.example"],
  ])("fills %s with %s", async (url, expectedText) => {
    await renderApp(url);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("keeps the default lead time", async () => {
    await renderApp();

    expect(useSettingsStore.getState().defaultLeadMinutes).toBe(60);
  });

  it("schedules its reminder", async () => {
    services.notificationService.state.permission = "granted";

    await renderApp();

    expect(services.notificationService.state.scheduled).toMatchObject([
      { title: "Database design report", triggerTime: Date.parse("2027-01-12T09:41:00Z") },
    ]);
  });
});

describe("online, version 1 storage", () => {
  const categories = buildCategories({ exams: true });

  it.each([
    ["POST /attendance", { token, body: { recordedAt: "2027-01-11T09:41:08.036Z" } }],
    ["PUT /me/tasks/{id}", { token, body: { title: "Buy a USB stick" } }],
    ["PUT /notification-preferences", { deviceId, body: { categories } }],
    ["GET /notifications", { deviceId, query: { cursor: "1" } }],
  ])("resumes %s", async (operationName, expectedRequest) => {
    api.state.usersByToken.set(token, buildUser({ id: userId }));
    services.pushService = createPushService(services.socketService);

    await renderApp();

    expect(api.listRequests(operationName)).toMatchObject([expectedRequest]);
  });
});
