import { StyleSheet, TextInput } from "react-native";

import { FONTS, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import FieldFrame from "./FieldFrame";

/** A TextInput in a FieldFrame. Without a visible `label`, pass `aria-label`. */
const TextField = ({ label, icon, error, counter, variant, trailing, style, ...inputProps }) => {
  const colors = useColors();
  return (
    <FieldFrame label={label} icon={icon} error={error} counter={counter} variant={variant}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </FieldFrame>
  );
};

export default TextField;

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 160, maxHeight: 240 },
});
