import { router } from "expo-router";
import { useState } from "react";
import { Keyboard } from "react-native";

import { getResultPath } from "@/components/attendance/links";
import StudentIdField from "@/components/attendance/StudentIdField";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import RowGroup from "@/components/ui/RowGroup";
import SectionHeading from "@/components/ui/SectionHeading";
import { useEvent } from "@/hooks/useCalendar";
import { useStudentIdInput } from "@/hooks/useStudentIdInput";
import { useCheckInMutation } from "@/hooks/useSubmissions";

import EventSummaryRow from "./EventSummaryRow";
import UnknownCodeState from "./UnknownCodeState";

/** Completes a scanned check-in when no linked account supplies the student ID. */
const StudentIdForm = ({ eventId, checkInCode }) => {
  const mutation = useCheckInMutation();
  const eventQuery = useEvent(eventId);
  const studentIdInput = useStudentIdInput();
  const [showsError, setShowsError] = useState(false);
  if (eventQuery.error?.code === "not_found") return <UnknownCodeState />;

  const handleCheckInPress = () => {
    setShowsError(true);
    if (!studentIdInput.isValid) return;
    Keyboard.dismiss();
    mutation.mutate(
      { eventId, checkInCode, studentId: studentIdInput.studentId },
      { onSuccess: (submissionId) => router.replace(getResultPath(submissionId)) },
    );
  };

  return (
    <>
      <RowGroup>
        <EventSummaryRow eventId={eventId} />
      </RowGroup>
      <SectionHeading title="One more step" />
      <AppText color="textMuted">
        Enter the number on your student card to finish checking in.
      </AppText>
      <StudentIdField
        input={studentIdInput}
        showsError={showsError}
        autoFocus={!studentIdInput.isValid}
      />
      <Button label="Check in" isLoading={mutation.isPending} onPress={handleCheckInPress} />
    </>
  );
};

export default StudentIdForm;
