import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import AppText from "@/components/ui/AppText";
import FieldError from "@/components/ui/FieldError";
import { FOCUS_RING_STYLE, KEYCAP_EDGE_WIDTH, RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useVisibleFieldRef } from "@/hooks/useFieldScrolling";

export const CODE_LENGTH = 6;
const BOX_HEIGHT = 62;

/** One TextInput, so that paste and autofill work, drawn as six boxes. */
const CodeInput = ({ value, error, onChange }) => {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useVisibleFieldRef({ isFocused, error });
  return (
    <View ref={fieldRef} style={styles.field}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.cream, borderColor: colors.accent },
              isFocused && index === value.length && FOCUS_RING_STYLE,
            ]}
          >
            <AppText variant="detailTitle" color="navy">
              {value[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="6-digit code"
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, "").slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoComplete="one-time-code"
        inputMode="numeric"
        autoFocus
        caretHidden
        style={styles.input}
      />
      <FieldError message={error} color="dangerOnAppBar" />
    </View>
  );
};

export default CodeInput;

const styles = StyleSheet.create({
  field: { gap: SPACING.md },
  boxes: { flexDirection: "row", gap: SPACING.sm },
  box: {
    flex: 1,
    height: BOX_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderBottomWidth: KEYCAP_EDGE_WIDTH,
    borderRadius: RADII.field,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    ...StyleSheet.absoluteFillObject,
    height: BOX_HEIGHT,
    color: "transparent",
    opacity: 0.02,
  },
});
