import { StyleSheet, useWindowDimensions, View } from "react-native";

import { DARK_COLORS, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

/** The camera's frame: a square that gets shorter on a short screen. */
const Viewfinder = ({ children }) => {
  const colors = useColors();
  const { width } = useWindowDimensions();
  return (
    <View
      style={[styles.frame, { borderColor: colors.primary, maxHeight: width - 2 * SPACING.lg }]}
    >
      {children}
    </View>
  );
};

export default Viewfinder;

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 200,
    borderWidth: 8,
    borderRadius: 36,
    backgroundColor: DARK_COLORS.surface,
    overflow: "hidden",
  },
});
