import { ScrollView, StyleSheet, View } from "react-native";

import { OUTLINE_WIDTH, RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import AppText from "./AppText";
import Touchable from "./Touchable";

/** A single-choice filter that scrolls to the screen's edges. `options` is [{ value, label }]. */
const ChipGroup = ({ label, options, value, onChange }) => {
  const colors = useColors();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.group}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const colorStyle = isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.border };
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.chip, colorStyle]}>
              <AppText variant="secondaryBold" color={isSelected ? "onPrimary" : "primary"}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
};

export default ChipGroup;

const styles = StyleSheet.create({
  group: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.chip,
  },
});
