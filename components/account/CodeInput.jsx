import { StyleSheet, TextInput, View } from "react-native";

import AppText from "@/components/ui/AppText";
import { BRAND_COLORS, KEYCAP_EDGE_WIDTH, RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

export const CODE_LENGTH = 6;

/** One TextInput, so that paste and autofill work, drawn as six boxes. */
const CodeInput = ({ value, onChange }) => {
  const colors = useColors();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.cream, borderColor: colors.accent },
              index === value.length && styles.activeBox,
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
        autoComplete="one-time-code"
        inputMode="numeric"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
};

export default CodeInput;

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: SPACING.sm },
  box: {
    flex: 1,
    height: 62,
    alignItems: "center",
    justifyContent: "center",
    borderBottomWidth: KEYCAP_EDGE_WIDTH,
    borderRadius: RADII.field,
  },
  activeBox: { outlineWidth: 3, outlineStyle: "solid", outlineColor: BRAND_COLORS.accent },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFillObject, color: "transparent", opacity: 0.02 },
});
