import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import { COMPACT_FONT_SCALE } from "@/constants/theme";

import YearProgressBar from "./YearProgressBar";

// The end labels get half a cell, which centres the others on their values.
const AXIS_TICKS = [
  { fraction: 0, flex: 1, textAlign: "left" },
  { fraction: 0.25, flex: 2, textAlign: "center" },
  { fraction: 0.5, flex: 2, textAlign: "center" },
  { fraction: 0.75, flex: 2, textAlign: "center" },
  { fraction: 1, flex: 1, textAlign: "right" },
];

const ProgressChart = ({ years }) => (
  <Card>
    {years.map((yearProgress) => (
      <YearProgressBar key={yearProgress.year} yearProgress={yearProgress} />
    ))}
    <View aria-hidden style={styles.axis}>
      {AXIS_TICKS.map(({ fraction, ...tickStyle }) => (
        <AppText
          key={fraction}
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={tickStyle}
        >
          {fraction * years[0].creditsRequired}
        </AppText>
      ))}
    </View>
  </Card>
);

export default ProgressChart;

const styles = StyleSheet.create({
  axis: { flexDirection: "row" },
});
