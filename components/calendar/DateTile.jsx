import { StyleSheet } from "react-native";

import AppText from "@/components/ui/AppText";
import Tile from "@/components/ui/Tile";
import { COMPACT_FONT_SCALE } from "@/constants/theme";
import { useClock } from "@/hooks/useClock";
import { describeDay, getEpochDay } from "@/utils/dates";

const DateTile = ({ timestamp, tone }) => {
  const clock = useClock();
  const { weekday, dayOfMonth } = describeDay(getEpochDay(timestamp, clock), clock);
  return (
    <Tile tone={tone}>
      <AppText
        variant="captionBold"
        color={tone}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.weekday}
      >
        {weekday.slice(0, 3)}
      </AppText>
      <AppText
        variant="cardTitle"
        color={tone}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.day}
      >
        {dayOfMonth}
      </AppText>
    </Tile>
  );
};

export default DateTile;

const styles = StyleSheet.create({
  weekday: { fontSize: 11, lineHeight: 13, textTransform: "uppercase" },
  day: { lineHeight: 20 },
});
