import AsyncStorage from "@react-native-async-storage/async-storage";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { STALE_TIME_MS } from "@/services/queryClient";
import { buildUser } from "@/tests/factories/content";
import { buildTask } from "@/tests/factories/tasks";
import { completeSignIn, enterText, pressButton } from "@/tests/support/actions";
import { advanceTime, api, setForeground, setOnline } from "@/tests/support/app";
import {
  addTask,
  getServerTasks,
  queryCheckbox,
  renderTasks,
  setServerTasks,
  TASK_OWNER,
} from "@/tests/support/tasks";
import { getOffsetTime } from "@/tests/support/times";

const task = buildTask({ dueAt: getOffsetTime({ days: 2 }) });

const openEditForm = async () => {
  await renderTasks([task]);
  await pressButton(/Update my CV/);
};

const refetchOnForeground = async () => {
  await setForeground(false);
  await advanceTime(STALE_TIME_MS);
  await setForeground(true);
};

/** Confirms date in the platform's picker, and returns the props of each native picker shown. */
const pickDueDate = async (date) => {
  if (Platform.OS === "android") {
    const openDialog = jest
      .spyOn(DateTimePickerAndroid, "open")
      .mockImplementation(({ onChange }) => onChange({ type: "set" }, date));
    await pressButton(/^Due date/);
    const pickerProps = openDialog.mock.calls.flat();
    openDialog.mockRestore();
    return pickerProps;
  }
  await pressButton(/^Due date/);
  const { props } = screen.UNSAFE_getByType(DateTimePicker);
  act(() => props.onChange({ type: "set" }, date));
  await pressButton("Done");
  return [props];
};

it("adds a task and returns to the list", async () => {
  await renderTasks([]);

  await addTask("  Buy a USB stick ");

  expect(queryCheckbox("Buy a USB stick")).toBeOnTheScreen();
  expect(getServerTasks()).toMatchObject([{ title: "Buy a USB stick", notes: null, dueAt: null }]);
});

it.each([
  ["a blank title", "Title", "  ", "Give your task a title"],
  ["a title over 200 code points", "Title", "😀".repeat(201), "Too long. Remove 1 character."],
  ["notes over 20,000 characters", "Notes", "a".repeat(20_002), "Too long. Remove 2 characters."],
])("refuses %s", async (_name, label, text, expectedMessage) => {
  await openEditForm();
  await enterText(label, text);

  await pressButton("Save task");

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  expect(getServerTasks()).toEqual([task]);
});

it("keeps the form open when the edit cannot be written to storage", async () => {
  await openEditForm();
  await setOnline(false);
  await enterText("Title", "Send my CV");
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Storage is full"));

  await pressButton("Save task");

  expect(screen.getByText(/Couldn't save to this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Send my CV");
});

it("sends no edit when nothing has changed", async () => {
  await openEditForm();

  await pressButton("Save task");

  expect(getServerTasks()).toEqual([task]);
});

it("saves the picked due date", async () => {
  await openEditForm();
  await pickDueDate(new Date("2027-01-20T16:00:00Z"));

  await pressButton("Save task");

  expect(getServerTasks()[0].dueAt).toBe("2027-01-20T16:00:00.000Z");
});

it("picks the date and the time in college time", async () => {
  const timeZoneName = "Asia/Tokyo";
  const expectedModes = Platform.select({ ios: ["datetime"], android: ["date", "time"] });
  api.state.config.timeZone = timeZoneName;
  await openEditForm();

  const pickerProps = await pickDueDate(new Date("2027-01-20T16:00:00Z"));

  expect(pickerProps).toMatchObject(expectedModes.map((mode) => ({ mode, timeZoneName })));
  expect(screen.getByText("Thursday 21 January at 01:00")).toBeOnTheScreen();
});

it("removes a due date", async () => {
  await openEditForm();
  await pressButton("Remove due date");

  await pressButton("Save task");

  expect(getServerTasks()[0].dueAt).toBeNull();
});

it("deletes a task", async () => {
  await openEditForm();

  await pressButton("Delete task");

  expect(screen.getByText("No tasks yet")).toBeOnTheScreen();
  expect(getServerTasks()[0].deleted).toBe(true);
});

it("restores a deleted task on Undo, after the deletion has synced", async () => {
  await openEditForm();
  await pressButton("Delete task");

  await pressButton("Undo");

  expect(queryCheckbox("Update my CV")).toBeOnTheScreen();
  expect(getServerTasks()[0].deleted).toBe(false);
});

it("keeps another phone's change to a field that was not edited", async () => {
  await openEditForm();
  await enterText("Title", "Send my CV");
  setServerTasks([{ ...task, notes: "Add the project", updatedAt: getOffsetTime({}) }]);
  await refetchOnForeground();

  await pressButton("Save task");

  expect(getServerTasks()).toMatchObject([{ title: "Send my CV", notes: "Add the project" }]);
});

describe("leaving the form", () => {
  const leaveWithChanges = async () => {
    await openEditForm();
    await enterText("Title", "Send my CV");
    await pressButton("Back");
  };

  it("asks nothing when there are no changes", async () => {
    await openEditForm();

    await pressButton("Back");

    expect(queryCheckbox("Update my CV")).toBeOnTheScreen();
  });

  it("keeps the input on Keep editing", async () => {
    await leaveWithChanges();

    await pressButton("Keep editing");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Send my CV");
  });

  it("saves nothing on Discard", async () => {
    await leaveWithChanges();

    await pressButton("Discard");

    expect(queryCheckbox("Update my CV")).toBeOnTheScreen();
  });
});

describe("a 401 while the form is open", () => {
  beforeEach(async () => {
    await openEditForm();
    await enterText("Title", "Send my CV");
    api.state.usersByToken.clear();
    await refetchOnForeground();
    await pressButton("Sign in");
  });

  it("keeps the input for the same account", async () => {
    await completeSignIn(TASK_OWNER);

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Send my CV");
  });

  it("shows neither the input nor the task to another account", async () => {
    await completeSignIn(buildUser({ email: "b.khan@college.example" }));

    expect(screen.getByText("This was removed")).toBeOnTheScreen();
  });
});
