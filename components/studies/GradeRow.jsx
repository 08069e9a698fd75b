import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Badge from "@/components/ui/Badge";
import ListRow from "@/components/ui/ListRow";
import Tile from "@/components/ui/Tile";
import { SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/useClock";
import { useIsLargeText } from "@/hooks/useScaledWidth";
import { formatDayAndMonth } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

// A longer letter, such as "Distinction", goes under the title instead.
const MAX_TILE_LETTER_LENGTH = 2;
const TOP_LETTER_PATTERN = /^A[*+-]?$/;

const GradeRow = ({ grade, showsModule, onPress }) => {
  const { assessment, score, letter, moduleCode, releasedAt } = grade;
  const releaseDate = formatDayAndMonth(releasedAt, useClock());
  const subtitle = joinDetails(showsModule && moduleCode, `Released ${releaseDate}`);
  const isLongLetter = letter.length > MAX_TILE_LETTER_LENGTH;
  const spokenParts = [assessment, `${score} out of 100`, letter && `grade ${letter}`, subtitle];
  const isLargeText = useIsLargeText();

  const result = (
    <View style={styles.result}>
      <AppText variant="title" color="primary">
        {score}
      </AppText>
      {letter && !isLongLetter ? (
        <Tile label={letter} tone={TOP_LETTER_PATTERN.test(letter) ? "success" : "primary"} />
      ) : null}
    </View>
  );

  return (
    <ListRow
      accessible
      role={onPress ? "button" : "group"}
      aria-label={spokenParts.filter(Boolean).join(", ")}
      title={assessment}
      subtitle={subtitle}
      onPress={onPress}
      trailing={isLargeText ? null : result}
      badge={isLargeText && result}
    >
      {isLongLetter && <Badge label={letter} style={styles.longLetter} />}
    </ListRow>
  );
};

export default GradeRow;

const styles = StyleSheet.create({
  result: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  longLetter: { alignSelf: "flex-start", marginTop: 2 },
});
