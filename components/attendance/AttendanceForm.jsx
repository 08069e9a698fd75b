import BookOpen from "lucide-react-native/icons/book-open";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";

import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import FieldFrame from "@/components/ui/FieldFrame";
import SelectField from "@/components/ui/SelectField";
import { SPACING } from "@/constants/theme";
import { useClock } from "@/hooks/useClock";
import { useStudentIdInput } from "@/hooks/useStudentIdInput";
import { useAttendanceMutation, useLastSubmittedValue } from "@/hooks/useSubmissions";
import { formatFullDate } from "@/utils/dates";
import { formatCourseName } from "@/utils/submissions";

import { openResult } from "./links";
import StudentIdField from "./StudentIdField";

const AttendanceForm = ({ courses }) => {
  const clock = useClock();
  const mutation = useAttendanceMutation();
  const studentIdInput = useStudentIdInput();
  const [courseId, setCourseId] = useState(useLastSubmittedValue("courseId"));
  const [showsErrors, setShowsErrors] = useState(false);
  const course = courses.find(({ id }) => id === courseId);

  const handleMarkPress = () => {
    setShowsErrors(true);
    if (!studentIdInput.isValid || !course) return;
    Keyboard.dismiss();
    mutation.mutate({ studentId: studentIdInput.studentId, course }, { onSuccess: openResult });
  };

  return (
    <>
      <StudentIdField input={studentIdInput} showsError={showsErrors} />
      <SelectField
        label="Course"
        placeholder="Choose a course"
        icon={BookOpen}
        options={courses.map((option) => ({ value: option.id, label: formatCourseName(option) }))}
        value={courseId}
        error={showsErrors && !course ? "Choose the course you're attending" : null}
        onChange={setCourseId}
      />
      <FieldFrame label="Session date" icon={CalendarDays} variant="readOnly">
        <AppText style={styles.date}>Today, {formatFullDate(clock.now, clock)}</AppText>
      </FieldFrame>
      <Button label="Mark attendance" isLoading={mutation.isPending} onPress={handleMarkPress} />
      <AppText variant="caption" color="textMuted" isCentered>
        No signal? We'll save it and send it later.
      </AppText>
    </>
  );
};

export default AttendanceForm;

const styles = StyleSheet.create({
  date: { flex: 1, paddingVertical: SPACING.md },
});
