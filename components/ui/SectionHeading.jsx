import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

import AppText from "./AppText";
import TextButton from "./TextButton";

/**
 * `detail` is text at the right, and `action` holds the props of a TextButton there.
 * Use variant "cardTitle" for a title that staff wrote or that contains digits.
 */
const SectionHeading = ({ title, detail, action, variant = "section", style }) => (
  <View style={[styles.heading, style]}>
    <AppText role="heading" variant={variant} color="primary" style={styles.title}>
      {title}
    </AppText>
    {detail ? (
      <AppText variant="secondaryBold" color="primary">
        {detail}
      </AppText>
    ) : null}
    {action && <TextButton style={styles.action} {...action} />}
  </View>
);

export default SectionHeading;

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    marginTop: SPACING.xs,
  },
  title: { flexShrink: 1 },
  // Keeps the 44-point target from making the heading taller than one without an action.
  action: { marginVertical: -10, marginLeft: "auto" },
});
