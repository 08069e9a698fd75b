import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useScaledWidth";

import AppText from "./AppText";
import TextButton from "./TextButton";

/** The content of a banner or toast. `action` holds the props of a TextButton. */
const ActionMessage = ({ message, color, role, action }) => {
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.fill, !isStacked && styles.row]}>
      <AppText
        role={role}
        variant="secondary"
        color={color}
        style={[styles.message, !isStacked && styles.fill]}
      >
        {message}
      </AppText>
      {action && <TextButton color={color} style={isStacked && styles.stackedAction} {...action} />}
    </View>
  );
};

export default ActionMessage;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  message: { paddingVertical: SPACING.md },
  stackedAction: { alignSelf: "flex-end", marginTop: -SPACING.md, marginBottom: SPACING.xs },
});
