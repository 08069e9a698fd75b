import CalendarClock from "lucide-react-native/icons/calendar-clock";
import X from "lucide-react-native/icons/x";
import { Keyboard, StyleSheet } from "react-native";

import AppText from "@/components/ui/AppText";
import FieldFrame from "@/components/ui/FieldFrame";
import IconButton from "@/components/ui/IconButton";
import Touchable from "@/components/ui/Touchable";
import { SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/useClock";
import { formatClockTime, formatFullDate, isPhoneInCollegeTime } from "@/utils/dates";
import { getDefaultDueAt } from "@/utils/tasks";

/** The closed state of a due date picker. `onOpen` receives the ISO timestamp to open it at. */
const DueDateField = ({ value, onOpen, onClear }) => {
  const clock = useClock();
  const label = isPhoneInCollegeTime(clock) ? "Due date" : "Due date (college time)";
  const displayedText = value
    ? `${formatFullDate(value, clock)} at ${formatClockTime(value, clock)}`
    : "No due date";

  const handleFieldPress = () => {
    Keyboard.dismiss();
    onOpen(value ?? getDefaultDueAt(clock));
  };

  return (
    <FieldFrame label={label} icon={CalendarClock}>
      <Touchable
        aria-label={label}
        aria-valuetext={displayedText}
        onPress={handleFieldPress}
        style={styles.value}
      >
        <AppText color={value ? "text" : "textMuted"}>{displayedText}</AppText>
      </Touchable>
      {value ? (
        <IconButton icon={X} label="Remove due date" onPress={onClear} style={styles.clear} />
      ) : null}
    </FieldFrame>
  );
};

export default DueDateField;

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: SPACING.md },
  clear: { marginHorizontal: -10 },
});
