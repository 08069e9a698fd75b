import { StyleSheet, View } from "react-native";

import { COMPACT_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import AppText from "./AppText";
import Icon from "./Icon";

const Badge = ({ label, tone = "primary", icon, style }) => {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      {icon && <Icon icon={icon} color={tone} size={13} />}
      <AppText variant="captionBold" color={tone} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
};

export default Badge;

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.badge,
  },
});
