import { StyleSheet, View } from "react-native";

import { COMPACT_FONT_SCALE, OUTLINE_WIDTH, RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import AppText from "./AppText";
import { TAB_LIST_PROPS } from "./tabListProps";
import Touchable from "./Touchable";

/** `options` is [{ value, label }]. `role` is "tab" to switch views, or "radio" to set a value. */
const SegmentedControl = ({ label, options, value, onChange, role = "tab" }) => {
  const colors = useColors();
  const [groupProps, stateProp] =
    role === "tab" ? [TAB_LIST_PROPS, "aria-selected"] : [{ role: "radiogroup" }, "aria-checked"];
  return (
    <View
      {...groupProps}
      aria-label={label}
      style={[styles.control, { backgroundColor: colors.surface, borderColor: colors.primary }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={role}
            {...{ [stateProp]: isSelected }}
            onPress={() => onChange(option.value)}
            // Only a label of several words can wrap without splitting a word.
            style={[styles.target, option.label.includes(" ") && styles.wrappingTarget]}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
              <AppText
                variant="secondaryBold"
                color={isSelected ? "onPrimary" : "primary"}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

export default SegmentedControl;

const styles = StyleSheet.create({
  control: {
    flexDirection: "row",
    paddingHorizontal: 3,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.card,
  },
  target: { flexGrow: 1, paddingVertical: 3 },
  wrappingTarget: { flexShrink: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: 8,
    overflow: "hidden",
  },
});
