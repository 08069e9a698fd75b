import { useState } from "react";
import { useColorScheme } from "react-native";

import DueDateField from "@/components/tasks/DueDateField";
import FieldFrame from "@/components/ui/FieldFrame";
import Sheet from "@/components/ui/Sheet";
import { FONTS, MIN_TOUCH_SIZE } from "@/constants/theme";
import { useClock } from "@/hooks/useClock";
import { DAY_MS, formatClockTime, getEpochDay } from "@/utils/dates";

const INPUT_STYLE = {
  flex: 1,
  minHeight: MIN_TOUCH_SIZE,
  border: 0,
  outline: 0,
  background: "none",
  fontFamily: FONTS.regular,
  fontSize: 16,
};

/** "2027-01-11T16:00", in college time */
const formatInputValue = (timestamp, clock) => {
  const date = new Date(getEpochDay(timestamp, clock) * DAY_MS).toISOString().slice(0, 10);
  return `${date}T${formatClockTime(timestamp, clock)}`;
};

const parseInputValue = (inputValue, clock) => {
  const getOffsetMs = (timeMs) => Date.parse(`${formatInputValue(timeMs, clock)}Z`) - timeMs;
  const localTimeMs = Date.parse(`${inputValue}Z`);
  // The second lookup corrects the offset near a daylight saving transition.
  return new Date(localTimeMs - getOffsetMs(localTimeMs - getOffsetMs(localTimeMs))).toISOString();
};

/** DueDatePicker with the browser's date and time input. */
const PreviewDueDatePicker = ({ value, onChange }) => {
  const clock = useClock();
  const colorScheme = useColorScheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openSheet = (initialValue) => {
    onChange(initialValue);
    setIsSheetOpen(true);
  };

  const handleDueAtInputChange = ({ target }) => {
    if (target.validity.valid) onChange(parseInputValue(target.value, clock));
  };

  return (
    <>
      <DueDateField value={value} onOpen={openSheet} onClear={() => onChange(null)} />
      <Sheet title="Due date" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <FieldFrame>
          <input
            required
            type="datetime-local"
            aria-label="Date and time"
            min="2000-01-01T00:00"
            max="2099-12-31T23:59"
            defaultValue={value && formatInputValue(value, clock)}
            onChange={handleDueAtInputChange}
            style={{ ...INPUT_STYLE, colorScheme }}
          />
        </FieldFrame>
      </Sheet>
    </>
  );
};

export default PreviewDueDatePicker;
