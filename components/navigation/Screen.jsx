import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useIsKeyboardVisible } from "@/hooks/useIsKeyboardVisible";

import AppBar from "./AppBar";

/** Every screen's frame: the app bar, the content, and a `footer` that stays above the keyboard. */
const Screen = ({ footer, background = "background", children, ...appBarProps }) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = isKeyboardVisible ? 0 : insets.bottom;
  return (
    // Android is edge-to-edge and does not resize the window, so both platforms need a behavior.
    <KeyboardAvoidingView
      behavior="padding"
      // Android's hide event excludes the system bars from screenY, which would leave padding behind.
      enabled={isKeyboardVisible}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <AppBar {...appBarProps} />
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
};

export default Screen;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
