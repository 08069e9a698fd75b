import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Touchable from "@/components/ui/Touchable";
import { OUTLINE_WIDTH, RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

export const PollOptionGroup = ({ poll, children }) => (
  <View role="radiogroup" aria-label={poll.question} style={styles.group}>
    {children}
  </View>
);

export const RadioIndicator = ({ isChecked, isDisabled }) => {
  const colors = useColors();
  const borderColor = isDisabled ? colors.border : colors.primary;
  return <View style={[styles.radio, isChecked && styles.checkedRadio, { borderColor }]} />;
};

/** A radio button of a ballot or of its results. `background` is drawn behind the content. */
const PollOption = ({ label, isChecked, background, leading, trailing, ...touchableProps }) => {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      style={[styles.option, { borderColor: isChecked ? colors.primary : colors.border }]}
      {...touchableProps}
    >
      {background}
      <View style={styles.content}>
        {leading}
        <AppText variant={isChecked ? "bodyBold" : "body"} style={styles.label}>
          {label}
        </AppText>
        {trailing}
      </View>
    </Touchable>
  );
};

export default PollOption;

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  option: { overflow: "hidden", borderWidth: OUTLINE_WIDTH, borderRadius: RADII.field },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 11,
  },
  label: { flex: 1 },
  radio: { width: 22, height: 22, borderWidth: OUTLINE_WIDTH, borderRadius: 11 },
  checkedRadio: { borderWidth: 7 },
});
