import { StyleSheet, View } from "react-native";

import { FOCUS_RING_STYLE, OUTLINE_WIDTH, RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useVisibleFieldRef } from "@/hooks/useFieldScrolling";

import AppText from "./AppText";
import FieldError from "./FieldError";
import Icon from "./Icon";

const VARIANTS = {
  editable: { labelColor: "text", outline: "primary", fill: "surface", errorColor: "danger" },
  readOnly: { labelColor: "text", outline: "border", fill: "background", errorColor: "danger" },
  onAppBar: {
    labelColor: "onAppBar",
    outline: "accent",
    fill: "surface",
    errorColor: "dangerOnAppBar",
  },
};

/** The label, outline, icon, error and counter around any form control. */
const FieldFrame = ({ label, icon, error, counter, variant = "editable", isFocused, children }) => {
  const fieldRef = useVisibleFieldRef({ isFocused, error });
  const colors = useColors();
  const { labelColor, outline, fill, errorColor } = VARIANTS[variant];
  return (
    <View ref={fieldRef} style={styles.field}>
      {label ? (
        <AppText variant="secondaryBold" color={labelColor}>
          {label}
        </AppText>
      ) : null}
      <View
        style={[
          styles.outline,
          { backgroundColor: colors[fill], borderColor: colors[error ? errorColor : outline] },
          isFocused && FOCUS_RING_STYLE,
          isFocused && error && { outlineWidth: 1, outlineColor: colors[errorColor] },
        ]}
      >
        {icon && <Icon icon={icon} size={20} />}
        {children}
      </View>
      {error || counter ? (
        <View style={styles.footer}>
          <FieldError message={error} color={errorColor} />
          {counter ? (
            <AppText variant="caption" color="textMuted" style={styles.counter}>
              {counter}
            </AppText>
          ) : null}
        </View>
      ) : null}
    </View>
  );
};

export default FieldFrame;

const styles = StyleSheet.create({
  field: { gap: 6 },
  outline: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SPACING.md,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.field,
  },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  counter: { marginLeft: "auto", flexShrink: 0 },
});
