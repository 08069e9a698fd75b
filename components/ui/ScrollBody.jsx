import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/theme";
import { FieldScrollContext, useFieldScrollView } from "@/hooks/useFieldScrolling";

/** The props of a screen's scroll view: its content clears the home bar and the raised tab button. */
export const useScrollProps = (contentStyle) => {
  const insets = useSafeAreaInsets();
  return {
    keyboardShouldPersistTaps: "handled",
    contentContainerStyle: [styles.content, { paddingBottom: insets.bottom + 44 }, contentStyle],
  };
};

/** The scrolling content of a screen that is not a list. It keeps the focused field in view. */
const ScrollBody = ({ contentStyle, refreshControl, children }) => {
  const scrollProps = useScrollProps([styles.spaced, contentStyle]);
  const [fieldScrollProps, fieldScrollContext] = useFieldScrollView();
  return (
    <ScrollView {...scrollProps} {...fieldScrollProps} refreshControl={refreshControl}>
      <FieldScrollContext value={fieldScrollContext}>{children}</FieldScrollContext>
    </ScrollView>
  );
};

export default ScrollBody;

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
  spaced: { gap: SPACING.md },
});
