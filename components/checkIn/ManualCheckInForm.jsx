import CalendarDays from "lucide-react-native/icons/calendar-days";
import Hash from "lucide-react-native/icons/hash";
import { useState } from "react";
import { Keyboard } from "react-native";

import { openResult } from "@/components/attendance/links";
import StudentIdField from "@/components/attendance/StudentIdField";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import SelectField from "@/components/ui/SelectField";
import TextField from "@/components/ui/TextField";
import { useClock } from "@/hooks/useClock";
import { useStudentIdInput } from "@/hooks/useStudentIdInput";
import { useCheckInMutation } from "@/hooks/useSubmissions";
import { getCheckInStatus } from "@/utils/calendarItems";
import { isCheckInCode, normalizeCheckInCode } from "@/utils/checkInCodes";
import { formatRelativeDay } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

const findOnlyOpenEvent = (events, clock) => {
  const openEvents = events.filter((event) => getCheckInStatus(event, clock) === "open");
  return openEvents.length === 1 ? openEvents[0] : undefined;
};

const ManualCheckInForm = ({ events, initialEventId }) => {
  const clock = useClock();
  const mutation = useCheckInMutation();
  const studentIdInput = useStudentIdInput();
  const [eventId, setEventId] = useState(initialEventId ?? findOnlyOpenEvent(events, clock)?.id);
  const [codeText, setCodeText] = useState("");
  const [showsErrors, setShowsErrors] = useState(false);
  const checkInCode = normalizeCheckInCode(codeText);
  const isEventSelected = events.some(({ id }) => id === eventId);

  const handleCheckInPress = () => {
    setShowsErrors(true);
    if (!isEventSelected || !isCheckInCode(checkInCode) || !studentIdInput.isValid) return;
    Keyboard.dismiss();
    mutation.mutate(
      { eventId, checkInCode, studentId: studentIdInput.studentId },
      { onSuccess: openResult },
    );
  };

  return (
    <>
      <AppText color="textMuted">It's shown next to the QR code at the venue.</AppText>
      <SelectField
        label="Event"
        placeholder="Choose an event"
        icon={CalendarDays}
        options={events.map(({ id, title, startAt }) => ({
          value: id,
          label: joinDetails(title, formatRelativeDay(startAt, clock)),
        }))}
        value={eventId}
        error={showsErrors && !isEventSelected ? "Choose the event you're at" : null}
        onChange={setEventId}
      />
      <TextField
        label="Check-in code"
        icon={Hash}
        placeholder="6 characters"
        value={codeText}
        error={showsErrors && !isCheckInCode(checkInCode) ? "Enter the 6-character code" : null}
        onChangeText={setCodeText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={isEventSelected}
        enterKeyHint="done"
      />
      {!studentIdInput.isFromAccount && (
        <StudentIdField input={studentIdInput} showsError={showsErrors} />
      )}
      <Button label="Check in" isLoading={mutation.isPending} onPress={handleCheckInPress} />
    </>
  );
};

export default ManualCheckInForm;
