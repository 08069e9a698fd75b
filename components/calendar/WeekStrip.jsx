import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Touchable from "@/components/ui/Touchable";
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/useClock";
import { useColors } from "@/hooks/useColors";
import { describeDay, getEpochDay } from "@/utils/dates";
import { formatCount } from "@/utils/text";

const MAX_WEEK_COUNT = 53;

const DayButton = ({ epochDay, entryCount, isSelected, width, onPress }) => {
  const colors = useColors();
  const { weekday, dayOfMonth, date } = describeDay(epochDay, useClock());
  return (
    <Touchable
      aria-label={`${weekday} ${date}, ${formatCount(entryCount, "item")}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.day, { width }, isSelected && { backgroundColor: colors.cream }]}
    >
      <AppText
        variant="caption"
        color={isSelected ? "navy" : "onAppBarMuted"}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {weekday.slice(0, 3)}
      </AppText>
      <AppText
        variant="cardTitle"
        color={isSelected ? "navy" : "onAppBar"}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {dayOfMonth}
      </AppText>
      <View style={[styles.dot, entryCount > 0 && { backgroundColor: colors.accent }]} />
    </Touchable>
  );
};

/** Seven days from today, swiped a week at a time as far as the last entry. Days are epoch days. */
const WeekStrip = ({ entriesByDay, selectedDay, onSelect }) => {
  const clock = useClock();
  const colors = useColors();
  const { width } = useWindowDimensions();
  const dayWidth = Math.max(MIN_TOUCH_SIZE, Math.floor((width - 2 * SPACING.lg) / 7));
  const today = getEpochDay(clock.now, clock);
  const lastDay = Math.max(selectedDay, ...entriesByDay.keys());
  const weekCount = Math.min(MAX_WEEK_COUNT, Math.floor((lastDay - today) / 7) + 1);

  return (
    <View style={[styles.strip, { backgroundColor: colors.appBar }]}>
      <FlatList
        horizontal
        data={Array.from({ length: 7 * weekCount }, (_, index) => today + index)}
        keyExtractor={String}
        getItemLayout={(_, index) => ({ index, length: dayWidth, offset: index * dayWidth })}
        renderItem={({ item: epochDay }) => (
          <DayButton
            epochDay={epochDay}
            entryCount={entriesByDay.get(epochDay)?.length ?? 0}
            isSelected={epochDay === selectedDay}
            width={dayWidth}
            onPress={() => onSelect(epochDay)}
          />
        )}
        snapToInterval={7 * dayWidth}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        windowSize={3}
        style={{ width: 7 * dayWidth }}
      />
    </View>
  );
};

export default WeekStrip;

const styles = StyleSheet.create({
  strip: { alignItems: "center", paddingBottom: SPACING.md },
  day: { alignItems: "center", paddingVertical: SPACING.sm, borderRadius: RADII.field },
  dot: { width: 6, height: 6, marginTop: 2, borderRadius: 3, overflow: "hidden" },
});
