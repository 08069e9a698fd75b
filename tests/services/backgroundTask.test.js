import { randomUUID } from "node:crypto";

import { createFakeApi } from "@/dev/fakeApi";
import { createErrorResponse } from "@/dev/fakeApi/responses";
import { createFakeNotifications } from "@/dev/fakeNotifications";
import { buildCourse, buildSubmission } from "@/tests/factories/attendance";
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

const getStorage = () => require("@react-native-async-storage/async-storage");

const writeStoredState = (name, state) =>
  getStorage().setItem(`homerow.${name}`, JSON.stringify({ version: 1, state }));

const readStoredState = async (name) =>
  JSON.parse(await getStorage().getItem(`homerow.${name}`)).state;

const respondUnavailable = () => createErrorResponse(503, "database_unavailable");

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

it("raises a notice once when its cursor cannot be stored", async () => {
  api.state.notices = [buildNotice()];
  getStorage().setItem.mockRejectedValue(new Error("database or disk is full"));

  await runTask();
  await runTask();

  expect(notificationState.presented).toHaveLength(1);
});

it("reads the feed from its start when the stored cursor is corrupt", async () => {
  api.state.notices = [buildNotice()];
  await getStorage().setItem("homerow.notificationCursor.v1", "{corrupt");

  await runTask();

  expect(notificationState.presented).toHaveLength(1);
});

describe("the reminder of a moved deadline", () => {
  const expectedNotifications = [{ triggerTime: Date.parse(getOffsetTime({ days: 4 })) }];

  beforeEach(async () => {
    const deadline = buildDeadline();
    await writeStoredState("reminders", {
      reminders: [createReminder("deadline", deadline, 1440)],
    });
    api.state.deadlines = [{ ...deadline, dueAt: getOffsetTime({ days: 5 }) }];
  });

  it("is rescheduled", async () => {
    await runTask();

    expect(notificationState.scheduled).toMatchObject(expectedNotifications);
  });

  it("is rescheduled although the feed fails", async () => {
    api.intercept("GET /notifications", respondUnavailable);

    await runTask();

    expect(notificationState.scheduled).toMatchObject(expectedNotifications);
  });
});

describe("a pending submission", () => {
  const course = buildCourse();
  const submission = buildSubmission({ courseId: course.id });

  const readStoredStatus = async () =>
    (await readStoredState("submissionQueue")).submissions[0].submissionStatus;

  beforeEach(async () => {
    api.state.courses = [course];
    await writeStoredState("submissionQueue", { submissions: [submission] });
  });

  it("is sent with its original recordedAt", async () => {
    jest.setSystemTime(Date.parse(getOffsetTime({ hours: 3 })));

    await runTask();

    expect(api.state.attendanceRecords).toMatchObject([{ recordedAt: submission.recordedAt }]);
    expect(await readStoredStatus()).toBe("accepted");
  });

  it("stays pending while the server is unavailable", async () => {
    api.intercept("*", respondUnavailable);

    await runTask();

    expect(await readStoredStatus()).toBe("pending");
  });

  it("raises one notification if it is rejected", async () => {
    api.state.courses = [];

    await runTask();
    await runTask();

    expect(notificationState.presented).toMatchObject([
      { body: "Your saved attendance wasn't recorded." },
    ]);
  });

  it("is sent by the run after one that could not read storage", async () => {
    getStorage().getItem.mockRejectedValueOnce(new Error("Failed to read storage"));
    expect(await runTask()).toBe("failed");

    await runTask();

    expect(api.listRequests("POST /attendance")).toMatchObject([{ deviceId: DEVICE_ID }]);
  });

  it("is awaited if the app has already sent it", async () => {
    api.intercept(
      "POST /attendance",
      (getResponse) => new Promise((resolve) => setTimeout(resolve, 1000, getResponse())),
    );
    await require("@/stores/persistedStores").restoreStores();
    require("@/stores/submissionDelivery").flushSubmissionQueue();

    const statusAtTaskEnd = runTask().then(readStoredStatus);
    await jest.advanceTimersByTimeAsync(1000);

    expect(await statusAtTaskEnd).toBe("accepted");
  });
});

it("keeps the stored session when it runs while the app is starting", async () => {
  await Promise.all([require("@/stores/persistedStores").restoreStores(), runTask()]);

  expect(await readStoredState("session")).toMatchObject({ deviceId: DEVICE_ID });
});

it("reports a failure when the server is unavailable", async () => {
  api.intercept("*", respondUnavailable);

  expect(await runTask()).toBe("failed");
});

describe("setEnabled", () => {
  let BackgroundTask;
  let setEnabled;
  let taskName;

  beforeEach(() => {
    BackgroundTask = require("expo-background-task");
    ({ setEnabled } = require("@/services/backgroundTask").defineBackgroundTask(jest.fn()));
    [taskName] = require("expo-task-manager").defineTask.mock.lastCall;
  });

  it("registers the defined task with a 15-minute interval", async () => {
    await setEnabled(true);

    expect(BackgroundTask.registerTaskAsync.mock.calls).toEqual([
      [taskName, { minimumInterval: 15 }],
    ]);
  });

  it("unregisters the defined task", async () => {
    await setEnabled(false);

    expect(BackgroundTask.unregisterTaskAsync.mock.calls).toEqual([[taskName]]);
  });

  it("does not register while an earlier call is still unregistering", async () => {
    BackgroundTask.unregisterTaskAsync.mockReturnValue(new Promise(() => {}));

    setEnabled(false);
    setEnabled(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
  });
});
