import { StyleSheet, View } from "react-native";

import { OUTLINE_WIDTH, RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import Touchable from "./Touchable";

export const CARD_PADDING = SPACING.lg - OUTLINE_WIDTH;

/** An outlined surface. `tone` tints it, and `onPress` makes it a button. */
const Card = ({ tone, style, ...containerProps }) => {
  const colors = useColors();
  const Container = containerProps.onPress ? Touchable : View;
  const colorStyle = tone
    ? { backgroundColor: colors[`${tone}Tint`], borderColor: colors[tone] }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return <Container style={[styles.card, colorStyle, style]} {...containerProps} />;
};

export default Card;

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    padding: CARD_PADDING,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.card,
  },
});
