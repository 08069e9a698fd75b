import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native";

import {
  DISABLED_OPACITY,
  KEYCAP_EDGE_WIDTH,
  OUTLINE_WIDTH,
  RADII,
  SPACING,
} from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import AppText from "./AppText";
import Icon from "./Icon";

const VARIANTS = {
  primary: { face: "primary", outline: "primary", edge: "primaryEdge", content: "onPrimary" },
  secondary: { face: "surface", outline: "primary", edge: "primary", content: "primary" },
  danger: { face: "danger", outline: "danger", edge: "dangerEdge", content: "onPrimary" },
  onAppBar: { face: "cream", outline: "cream", edge: "accent", content: "navy" },
};

/** A keycap, whose face moves down onto its lower edge while it is pressed. */
const Button = ({
  label,
  icon,
  variant = "primary",
  isLoading = false,
  isDisabled = false,
  onPress,
}) => {
  const colors = useColors();
  const { face, outline, edge, content } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.edge, { backgroundColor: colors[edge] }]} />
          <View
            style={[
              styles.face,
              { backgroundColor: colors[face], borderColor: colors[outline] },
              pressed && styles.pressedFace,
            ]}
          >
            {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
            {icon && !isLoading && <Icon icon={icon} color={content} size={20} />}
            <AppText variant="button" color={content} isCentered style={styles.label}>
              {label}
            </AppText>
          </View>
        </>
      )}
    </Pressable>
  );
};

export default Button;

const styles = StyleSheet.create({
  button: { alignSelf: "stretch", paddingBottom: KEYCAP_EDGE_WIDTH },
  disabled: { opacity: DISABLED_OPACITY },
  edge: { ...StyleSheet.absoluteFillObject, top: KEYCAP_EDGE_WIDTH, borderRadius: RADII.card },
  face: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: OUTLINE_WIDTH,
  },
  pressedFace: { transform: [{ translateY: KEYCAP_EDGE_WIDTH }] },
  label: { flexShrink: 1 },
});
