import { StyleSheet, View } from "react-native";

import { COMPACT_FONT_SCALE, RADII } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import AppText from "./AppText";
import Icon from "./Icon";

const TILE_SIZE = 44;

/** A tinted square, or circle, that holds an icon, a short label or children. */
const Tile = ({ tone = "primary", icon, label, isRound, children }) => {
  const colors = useColors();
  return (
    <View
      style={[styles.tile, isRound && styles.round, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      {icon && <Icon icon={icon} color={tone} />}
      {label ? (
        <AppText variant="bodyBold" color={tone} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {label}
        </AppText>
      ) : null}
      {children}
    </View>
  );
};

export default Tile;

const styles = StyleSheet.create({
  tile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    paddingHorizontal: 4,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.field,
  },
  round: { borderRadius: TILE_SIZE / 2 },
});
