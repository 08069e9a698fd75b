import * as Notifications from "expo-notifications";

import { createNotificationService } from "@/services/notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = {
  id: "reminder-1",
  title: "Report",
  body: "Due soon.",
  path: "/deadlines/1",
  channelId: "reminders",
};
const TAP_RESPONSE = { notification: { request: { content: { data: { path: "/deadlines/1" } } } } };
let service;

beforeEach(() => {
  jest.resetAllMocks();
  service = createNotificationService();
});

it("shows a banner with sound in the foreground", async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

it.each([
  ["a grant", "granted", { granted: true, canAskAgain: true }],
  [
    "iOS provisional permission",
    "granted",
    { granted: false, canAskAgain: true, ios: { status: 3 } },
  ],
  [
    "Android's denial before any prompt",
    "undetermined",
    { status: "denied", granted: false, canAskAgain: true },
  ],
  ["a final denial", "denied", { status: "denied", granted: false, canAskAgain: false }],
])("reads %s as %s", async (_name, expectedStatus, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await service.getPermission()).toBe(expectedStatus);
});

it("creates the Android channels before it prompts for permission", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  let channelIdsAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIdsAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { granted: true };
  });

  expect(await service.requestPermission()).toBe("granted");
  expect(channelIdsAtPrompt).toEqual(["reminders", "notices"]);
});

it.each([
  [
    "at triggerTime",
    1_800_000_000_000,
    { type: "date", date: 1_800_000_000_000, channelId: "reminders" },
  ],
  ["at once without triggerTime", undefined, { channelId: "reminders" }],
])("schedules a notification %s", async (_name, triggerTime, expectedTrigger) => {
  await service.scheduleNotification({ ...NOTIFICATION, triggerTime });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "reminder-1",
    content: { title: "Report", body: "Due soon.", sound: true, data: { path: "/deadlines/1" } },
    trigger: expectedTrigger,
  });
});

it("cancels a listed notification by its identifier", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: "reminder-1" }]);

  const [id] = await service.listScheduledIds();
  await service.cancelNotification(id);

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("reminder-1");
});

it("delivers the tap that launched the app, and clears it", () => {
  Notifications.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
  const listener = jest.fn();

  service.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([["/deadlines/1"]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it("delivers a tap while the app is running", () => {
  const listener = jest.fn();
  service.subscribeToTaps(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](TAP_RESPONSE);

  expect(listener.mock.calls).toEqual([["/deadlines/1"]]);
});
