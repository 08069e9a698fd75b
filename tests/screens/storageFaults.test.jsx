import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { buildDeadline, buildUser } from "@/tests/factories/content";
import { pressButton, pressControl } from "@/tests/support/actions";
import {
  advanceTime,
  api,
  renderApp,
  restartApp,
  services,
  setForeground,
  setOnline,
} from "@/tests/support/app";
import {
  markAttendance,
  markAttendanceOffline,
  renderAttendanceForm,
} from "@/tests/support/attendance";
import { failStorageReads, failStorageWrites, restoreStorageAccess } from "@/tests/support/storage";

const serializeState = (state) => JSON.stringify({ version: 1, state });

const renderSignedInSettings = () => renderApp("/settings", { user: buildUser() });

const setReminder = async () => {
  api.state.deadlines = [buildDeadline()];
  await renderApp("/calendar");
  await pressControl("switch", /^Remind me/);
};

describe("a corrupt store", () => {
  it.each([
    ["session", "{corrupt"],
    ["session", serializeState({ unrevokedTokens: null })],
    ["settings", serializeState({ categories: null })],
    ["reminders", serializeState({ reminders: [{}] })],
    ["submissionQueue", '{"state":{"submissions":[{"id"'],
    ["submissionQueue", serializeState({ submissions: [null] })],
    ["taskEdits", serializeState({ edits: {} })],
    ["sentFeedback", serializeState({ entries: "none" })],
  ])("is reported, and the app starts, when %s holds %s", async (name, value) => {
    await AsyncStorage.setItem(`homerow.${name}`, value);

    await renderAttendanceForm();

    expect(screen.getByRole("alert")).toHaveTextContent(/couldn't be read/);
    expect(screen.getByRole("button", { name: "Mark attendance" })).toBeOnTheScreen();
  });

  it("is not reported again at the next launch", async () => {
    await AsyncStorage.setItem("homerow.sentFeedback", "{corrupt");
    await renderApp("/settings");

    await restartApp("/settings");

    expect(screen.queryByText(/couldn't be read/)).toBeNull();
  });
});

it.each([[{}], [[null]], [{ pages: [{}] }]])(
  "refetches cached queries whose data is %j",
  async (data) => {
    api.state.deadlines = [buildDeadline()];
    await renderApp();
    await advanceTime(2000);
    const cache = JSON.parse(await AsyncStorage.getItem("homerow.queryCache"));
    for (const query of cache.clientState.queries) query.state.data = data;
    await AsyncStorage.setItem("homerow.queryCache", JSON.stringify(cache));

    await restartApp();

    expect(screen.getByText("Database design report")).toBeOnTheScreen();
  },
);

describe("a failed read", () => {
  const initialAppState = AppState.currentState;
  afterEach(() => {
    AppState.currentState = initialAppState;
  });

  it("is reported", async () => {
    failStorageReads("homerow.settings");

    await renderApp("/settings");

    expect(screen.getByRole("alert")).toHaveTextContent(/changes aren't saved/);
  });

  it("keeps the session for the next launch", async () => {
    await renderSignedInSettings();
    failStorageReads("homerow.session");
    await restartApp("/settings");
    restoreStorageAccess();

    await restartApp("/settings");

    expect(screen.getByText("Amara Okafor")).toBeOnTheScreen();
  });

  it("keeps the queue for the next launch, although another submission is made", async () => {
    await markAttendanceOffline();
    failStorageReads("homerow.submissionQueue");
    await restartApp("/attendance");
    await markAttendance("7654321");
    restoreStorageAccess();
    await restartApp("/attendance");

    await setOnline(true);

    expect(api.state.attendanceRecords).toMatchObject([{ studentId: "1234567" }]);
  });

  it("keeps the scheduled reminders", async () => {
    await setReminder();
    failStorageReads("homerow.reminders");

    await restartApp("/calendar");

    expect(services.notificationService.state.scheduled).toHaveLength(1);
  });

  it("in a background launch is repeated when the student opens the app", async () => {
    await renderSignedInSettings();
    AppState.currentState = "background";
    await setForeground(false);
    failStorageReads("homerow.session");
    await restartApp("/settings");
    restoreStorageAccess();

    AppState.currentState = "active";
    await setForeground(true);

    expect(screen.getByText("Amara Okafor")).toBeOnTheScreen();
  });
});

describe("full storage", () => {
  it("does not undo an offline sign-out at the next launch", async () => {
    await renderSignedInSettings();
    await setOnline(false);
    failStorageWrites();
    await pressButton("Sign out");

    await restartApp("/settings");

    expect(screen.getByRole("button", { name: /^Sign in/ })).toBeOnTheScreen();
  });

  it("leaves a reminder off", async () => {
    failStorageWrites();

    await setReminder();

    expect(screen.getByRole("switch", { name: /^Remind me/ })).not.toBeChecked();
    expect(services.notificationService.state.scheduled).toEqual([]);
  });
});
