import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import AppBar from "./AppBar";

/** Every screen's frame: the app bar, the content, and a `footer` that stays above the keyboard. */
const Screen = ({ footer, background = "background", children, ...appBarProps }) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    // Android is edge-to-edge and does not resize the window, so both platforms need a behavior.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <AppBar {...appBarProps} />
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
};

export default Screen;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
