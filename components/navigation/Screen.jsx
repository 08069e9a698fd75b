import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import KeyboardSafeView from "@/components/ui/KeyboardSafeView";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useIsKeyboardVisible } from "@/hooks/useIsKeyboardVisible";

import AppBar from "./AppBar";

/** Every screen's frame: the app bar, the content, and a `footer` that stays above the keyboard. */
const Screen = ({ footer, background = "background", children, ...appBarProps }) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <KeyboardSafeView style={[styles.fill, { backgroundColor: colors[background] }]}>
      <AppBar {...appBarProps} />
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <View
          style={[
            styles.footer,
            { borderColor: colors.border, paddingBottom: bottomInset + SPACING.md },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardSafeView>
  );
};

export default Screen;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
  },
});
