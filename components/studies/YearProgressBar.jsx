import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Rect } from "react-native-svg";

import AppText from "@/components/ui/AppText";
import { RADII, SPACING } from "@/constants/theme";
import { useAnimatedPercent } from "@/hooks/useAnimatedPercent";
import { useColors } from "@/hooks/useColors";

const BAR_SHAPE = { height: 22, rx: RADII.badge };

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const YearProgressBar = ({ yearProgress: { year, creditsEarned, creditsRequired, percent } }) => {
  const colors = useColors();
  const drawnPercent = useAnimatedPercent(percent);
  const barProps = useAnimatedProps(() => ({ width: `${drawnPercent.value}%` }));
  const creditSummary = `${creditsEarned} of ${creditsRequired} credits`;
  return (
    <View accessible role="img" aria-label={`Year ${year}: ${creditSummary}, ${percent}%`}>
      <View style={styles.labels}>
        <View style={styles.year}>
          <AppText variant="bodyBold">Year {year}</AppText>
          <AppText variant="secondary" color="textMuted">
            {creditSummary}
          </AppText>
        </View>
        <AppText variant="detailTitle" color="primary">
          {percent}%
        </AppText>
      </View>
      <Svg width="100%" height={BAR_SHAPE.height}>
        <Rect {...BAR_SHAPE} width="100%" fill={colors.primaryTint} />
        <AnimatedRect {...BAR_SHAPE} animatedProps={barProps} fill={colors.primary} />
      </Svg>
    </View>
  );
};

export default YearProgressBar;

const styles = StyleSheet.create({
  labels: { flexDirection: "row", alignItems: "center", gap: SPACING.md, marginBottom: 6 },
  year: { flex: 1 },
});
