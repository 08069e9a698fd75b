import { Picker } from "@react-native-picker/picker";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform, RefreshControl } from "react-native";

import { advanceTime, api } from "./app";

export const pressControl = async (role, name) => {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
};

export const pressButton = (name) => pressControl("button", name);

export const enterText = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
};

/** Picks value in the SelectField with this label. */
export const selectOption = async (label, value) => {
  if (Platform.OS === "ios") await pressButton(label);
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .findLast(({ props }) => props.accessibilityLabel === label);
  fireEvent(picker, "valueChange", value);
  await (Platform.OS === "ios" ? pressButton("Done") : advanceTime());
};

/** Pulls down on the most recently opened screen. */
export const pullToRefresh = async () => {
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), "refresh");
  await advanceTime();
};

/** Completes both sign-in steps, starting on the email step. */
export const completeSignIn = async (user) => {
  api.state.users.push(user);
  await enterText("College email", user.email);
  await pressButton("Email me a code");
  await enterText("6-digit code", api.state.mailLog.at(-1).code);
};
