import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform, StyleSheet } from "react-native";

import Sheet from "@/components/ui/Sheet";
import { useClock } from "@/hooks/useClock";
import { useColors } from "@/hooks/useColors";

import DueDateField from "./DueDateField";

/**
 * The platform's picker, in college time: a calendar in a sheet on iOS, and a date dialog followed
 * by a time dialog on Android. `value` is an ISO timestamp or null.
 */
const DueDatePicker = ({ value, onChange }) => {
  const colors = useColors();
  const { timeZone } = useClock();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openAndroidDialog = (mode, initialDate, onConfirm) =>
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      timeZoneName: timeZone,
      is24Hour: true,
      onChange: (event, date) => event.type === "set" && onConfirm(date),
    });

  const openAndroidDialogs = (initialValue) =>
    openAndroidDialog("date", new Date(initialValue), (date) =>
      openAndroidDialog("time", date, (dateTime) => onChange(dateTime.toISOString())),
    );

  const openSheet = (initialValue) => {
    onChange(initialValue);
    setIsSheetOpen(true);
  };

  return (
    <>
      <DueDateField
        value={value}
        onOpen={Platform.OS === "ios" ? openSheet : openAndroidDialogs}
        onClear={() => onChange(null)}
      />
      <Sheet title="Due date" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <DateTimePicker
          mode="datetime"
          display="inline"
          value={new Date(value)}
          timeZoneName={timeZone}
          accentColor={colors.primary}
          onChange={(_event, dateTime) => onChange(dateTime.toISOString())}
          style={styles.picker}
        />
      </Sheet>
    </>
  );
};

export default DueDatePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
