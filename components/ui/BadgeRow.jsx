import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

const BadgeRow = ({ style, children }) => <View style={[styles.row, style]}>{children}</View>;

export default BadgeRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
