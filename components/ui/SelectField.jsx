import { Picker } from "@react-native-picker/picker";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";

import { SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import AppText from "./AppText";
import FieldFrame from "./FieldFrame";
import Icon from "./Icon";
import Sheet from "./Sheet";
import Touchable from "./Touchable";

/**
 * The platform's picker: a wheel in a sheet on iOS, and a dialog on Android.
 * `options` is [{ value, label }] with string values; `value` is null for the placeholder.
 */
const SelectField = ({
  label,
  isLabelHidden,
  placeholder,
  icon,
  error,
  options,
  value,
  onChange,
}) => {
  const colors = useColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const displayedText = selectedOption?.label ?? placeholder;

  const renderPicker = (pickerProps) => (
    <Picker
      accessibilityLabel={label}
      selectedValue={selectedOption?.value ?? ""}
      onValueChange={(pickedValue) => onChange(pickedValue || null)}
      {...pickerProps}
    >
      {[{ value: "", label: placeholder }, ...options].map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  const handleFieldPress = () => {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  };

  return (
    <FieldFrame label={isLabelHidden ? null : label} icon={icon} error={error}>
      <AppText
        aria-hidden
        color={selectedOption ? "text" : "textMuted"}
        numberOfLines={2}
        style={styles.value}
      >
        {displayedText}
      </AppText>
      <Icon icon={ChevronDown} size={20} />
      {Platform.OS === "ios" ? (
        <>
          <Touchable
            aria-label={label}
            aria-valuetext={displayedText}
            onPress={handleFieldPress}
            style={StyleSheet.absoluteFill}
          />
          <Sheet title={label} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
            {renderPicker({ itemStyle: { color: colors.text, fontSize: 18 } })}
          </Sheet>
        </>
      ) : (
        renderPicker({ prompt: label, numberOfLines: 3, style: styles.transparentPicker })
      )}
    </FieldFrame>
  );
};

export default SelectField;

const styles = StyleSheet.create({
  value: { flex: 1, marginVertical: SPACING.md },
  transparentPicker: { ...StyleSheet.absoluteFillObject, width: "100%", opacity: 0.01 },
});
