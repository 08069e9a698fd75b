import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import ActionMessage from "./ActionMessage";
import Icon from "./Icon";

/** A tinted note. `action` holds the props of a TextButton. */
const Banner = ({ message, icon, tone = "warning", action }) => {
  const colors = useColors();
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon icon={icon} color={tone} size={18} />
      <ActionMessage message={message} color={tone} action={action} />
    </View>
  );
};

export default Banner;

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
  },
});
