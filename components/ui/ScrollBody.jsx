import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/theme";

/** The props of a screen's scroll view: its content clears the home bar and the raised tab button. */
export const useScrollProps = (contentStyle) => {
  const insets = useSafeAreaInsets();
  return {
    keyboardShouldPersistTaps: "handled",
    contentContainerStyle: [styles.content, { paddingBottom: insets.bottom + 44 }, contentStyle],
  };
};

/** The scrolling content of a form or another screen that shows no query. */
const ScrollBody = (scrollViewProps) => (
  <ScrollView {...useScrollProps(styles.spaced)} {...scrollViewProps} />
);

export default ScrollBody;

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
  spaced: { gap: SPACING.md },
});
