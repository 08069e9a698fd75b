import { randomUUID } from "node:crypto";

import { createFakeApi } from "@/dev/fakeApi";
import { createErrorResponse } from "@/dev/fakeApi/responses";
import { createFakeNotifications } from "@/dev/fakeNotifications";
import { buildDeadline } from "@/tests/factories/content";
import { buildCategories, buildNotice } from "@/tests/factories/notifications";
import { getOffsetTime, NOW } from "@/tests/support/times";
import { createReminder } from "@/utils/reminders";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: "success", Failed: "failed" },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock("@/AppRoot", () => () => null);
jest.mock("@/services/notifications", () => ({ createNotificationService: jest.fn() }));

const DEVICE_ID = randomUUID();
let api;
let notificationState;
let runTask;

const writeStoredState = (name, state) =>
  require("@react-native-async-storage/async-storage").setItem(
    `homerow.${name}`,
    JSON.stringify({ version: 1, state }),
  );

// Each test loads the release entry into a new module registry, as a background launch does.
beforeEach(async () => {
  jest.resetModules();
  jest.useFakeTimers({ now: NOW });
  api = createFakeApi();
  const notificationService = createFakeNotifications({ permission: "granted" });
  notificationState = notificationService.state;
  require("@/services/notifications").createNotificationService.mockReturnValue(
    notificationService,
  );
  require("@/index");
  require("@/services/api/client").httpClient.defaults.adapter = api.adapter;
  runTask = require("expo-task-manager").defineTask.mock.lastCall[1];

  await writeStoredState("session", { deviceId: DEVICE_ID });
  await writeStoredState("settings", {
    categories: buildCategories({ exams: true }),
    registrationStatus: "failed",
  });
});

it("sends unsent categories under the stored device ID", async () => {
  expect(await runTask()).toBe("success");

  expect(api.state.categoriesByDeviceId.get(DEVICE_ID)).toEqual(buildCategories({ exams: true }));
});

it("raises a notice once over two runs", async () => {
  api.state.notices = [buildNotice()];

  await runTask();
  await runTask();

  expect(notificationState.presented).toMatchObject([{ title: "Exam timetable is out" }]);
});

it("reschedules the reminder of a moved deadline", async () => {
  const deadline = buildDeadline();
  await writeStoredState("reminders", { reminders: [createReminder("deadline", deadline, 1440)] });
  api.state.deadlines = [{ ...deadline, dueAt: getOffsetTime({ days: 5 }) }];

  await runTask();

  expect(notificationState.scheduled).toMatchObject([
    { triggerTime: Date.parse(getOffsetTime({ days: 4 })) },
  ]);
});

it("keeps the stored session when it runs while the app is starting", async () => {
  await Promise.all([require("@/stores/persistedStores").restoreStores(), runTask()]);

  const storage = require("@react-native-async-storage/async-storage");
  expect(await storage.getItem("homerow.session")).toContain(DEVICE_ID);
});

it("reports a failure when the server is unavailable", async () => {
  api.intercept("*", () => createErrorResponse(503, "database_unavailable"));

  expect(await runTask()).toBe("failed");
});

it("registers the defined task with a 15-minute interval, and unregisters it", async () => {
  const { registerTaskAsync, unregisterTaskAsync } = require("expo-background-task");
  const backgroundTask = require("@/services/backgroundTask").defineBackgroundTask(jest.fn());
  const [taskName] = require("expo-task-manager").defineTask.mock.lastCall;

  await backgroundTask.setEnabled(true);
  await backgroundTask.setEnabled(false);

  expect(registerTaskAsync.mock.calls).toEqual([[taskName, { minimumInterval: 15 }]]);
  expect(unregisterTaskAsync.mock.calls).toEqual([[taskName]]);
});
