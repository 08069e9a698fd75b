import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  DeviceEventEmitter,
  Dimensions,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
} from "react-native";

import { advanceTime, renderApp } from "@/tests/support/app";

const SCREEN_HEIGHT = 568;
const KEYBOARD_HEIGHT = 253;
const SYSTEM_BARS_HEIGHT = 72;
const VIEWPORT_HEIGHT = 180;

const fireLayout = async (element, height) => {
  fireEvent(element, "layout", { persist: jest.fn(), nativeEvent: { layout: { y: 0, height } } });
  await advanceTime();
};

const emitKeyboardEvent = async (action, screenY) => {
  const eventName = `keyboard${Platform.OS === "ios" ? "Will" : "Did"}${action}`;
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY } }));
  await advanceTime();
};

const getScreenFrame = () =>
  screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findByType("View");

const getForm = () => screen.UNSAFE_getAllByType(ScrollView).at(-1);

const openKeyboard = async () => {
  await renderApp("/voice?tab=feedback");
  await fireLayout(getScreenFrame(), SCREEN_HEIGHT);
  fireEvent(screen.getByLabelText("Your feedback"), "focus");
  await emitKeyboardEvent("Show", SCREEN_HEIGHT - KEYBOARD_HEIGHT);
  await fireLayout(getForm(), VIEWPORT_HEIGHT);
};

beforeAll(() =>
  Dimensions.set({ window: { width: 320, height: SCREEN_HEIGHT, scale: 2, fontScale: 1 } }),
);

it("ends the screen at the top of the keyboard", async () => {
  await openKeyboard();

  expect(getScreenFrame()).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

it("restores the screen's height when the hide event excludes the system bars", async () => {
  await openKeyboard();

  await emitKeyboardEvent("Hide", SCREEN_HEIGHT - SYSTEM_BARS_HEIGHT);

  expect(getScreenFrame()).toHaveStyle({ paddingBottom: 0 });
});

it("shrinks a multiline field, so that its label and error fit above the keyboard", async () => {
  await openKeyboard();

  expect(screen.getByLabelText("Your feedback")).toHaveStyle({ minHeight: 108, maxHeight: 108 });
});

it("scrolls the focused field above the keyboard", async () => {
  const [fieldTop, fieldHeight] = [300, 100];
  View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) =>
    onSuccess(0, fieldTop, 288, fieldHeight),
  );

  await openKeyboard();

  const [{ y: offset }] = getForm().instance.scrollTo.mock.lastCall;
  expect(offset).toBeLessThanOrEqual(fieldTop);
  expect(offset + VIEWPORT_HEIGHT).toBeGreaterThanOrEqual(fieldTop + fieldHeight);
});
