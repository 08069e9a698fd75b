import { use, useState } from "react";
import { StyleSheet, TextInput, useWindowDimensions } from "react-native";

import { FONTS, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { FieldScrollContext } from "@/hooks/useFieldScrolling";

import FieldFrame from "./FieldFrame";

const INPUT_HEIGHT = 46;
// The height of a FieldFrame's label, outline, error and margins, for each unit of font scale.
const FRAME_HEIGHT = 72;

/** Limits a multiline input, so that its whole frame fits above the keyboard. */
const useMultilineStyle = () => {
  const { viewportHeight } = use(FieldScrollContext);
  const { fontScale } = useWindowDimensions();
  const heightLimit = Math.max(INPUT_HEIGHT * fontScale, viewportHeight - FRAME_HEIGHT * fontScale);
  return { minHeight: Math.min(160, heightLimit), maxHeight: Math.min(240, heightLimit) };
};

/** A TextInput in a FieldFrame. Without a visible `label`, pass `aria-label`. */
const TextField = ({ label, icon, error, counter, variant, trailing, style, ...inputProps }) => {
  const colors = useColors();
  const multilineStyle = useMultilineStyle();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      icon={icon}
      error={error}
      counter={counter}
      variant={variant}
      isFocused={isFocused}
    >
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && multilineStyle,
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
    minHeight: INPUT_HEIGHT,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
