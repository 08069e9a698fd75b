import { Pressable, StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from "@/constants/theme";

/** A Pressable with a role, the minimum touch size and a pressed state. */
const Touchable = ({ role = "button", style, ...pressableProps }) => (
  <Pressable
    role={role}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

export default Touchable;

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  pressed: { opacity: PRESSED_OPACITY },
});
