import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { BRAND_COLORS, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useIsLargeText } from "@/hooks/useScaledWidth";

/** A navy continuation of the app bar, with the three offset bars at its right edge. */
const Hero = ({ style, children }) => {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.hero, { backgroundColor: colors.appBar }, style]}>
      <View style={styles.content}>{children}</View>
      <View aria-hidden style={[styles.bars, isLargeText && styles.narrowBars]}>
        <Svg width="100%" height={30} viewBox="0 0 84 30" preserveAspectRatio="none">
          <Rect x={28} y={0} width={56} height={10} fill={BRAND_COLORS.accent} />
          <Rect x={0} y={10} width={84} height={10} fill={BRAND_COLORS.cream} />
          <Rect x={52} y={20} width={32} height={10} fill={BRAND_COLORS.accent} />
        </Svg>
      </View>
    </View>
  );
};

export default Hero;

const styles = StyleSheet.create({
  hero: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  content: { flex: 1, gap: SPACING.xs },
  bars: { width: "18%", marginBottom: SPACING.xs },
  narrowBars: { width: "8%" },
});
