import { router } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import IdCard from "lucide-react-native/icons/id-card";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import CheckInWindowNotice from "@/components/checkIn/CheckInWindowNotice";
import EventSummaryRow from "@/components/checkIn/EventSummaryRow";
import { goBack, openSignIn } from "@/components/navigation/links";
import Screen from "@/components/navigation/Screen";
import Button from "@/components/ui/Button";
import ListRow from "@/components/ui/ListRow";
import RowGroup from "@/components/ui/RowGroup";
import ScrollBody from "@/components/ui/ScrollBody";
import StateView from "@/components/ui/StateView";
import Tile from "@/components/ui/Tile";
import { SPACING } from "@/constants/theme";
import { useUserId } from "@/hooks/queries";
import { useAccessibilityAnnouncement } from "@/hooks/useAccessibilityAnnouncement";
import { useClock } from "@/hooks/useClock";
import { playResultHaptic } from "@/services/haptics";
import { formatDayAndTime } from "@/utils/dates";

import { describeResult } from "./results";

const NEXT_STEP_BUTTONS = {
  retry: { label: "Try again", onPress: goBack },
  contact: { label: "Contact staff", onPress: () => router.navigate("/connect?tab=staff") },
  signIn: { label: "Sign in", onPress: openSignIn },
};

const getTimeLabel = ({ kind, submissionStatus }) =>
  ({
    accepted: kind === "check_in" ? "Checked in" : "Marked",
    pending: "Saved",
    rejected: "Tried",
  })[submissionStatus];

/** A submission's live status. Unless isReopened, the previous screen is its form or scanner. */
const SubmissionResult = ({ submission, isReopened }) => {
  const clock = useClock();
  const { nextStep, ...result } = describeResult(submission, useUserId(), clock);
  const nextStepButton = nextStep === "retry" && isReopened ? null : NEXT_STEP_BUTTONS[nextStep];
  const isCheckIn = submission.kind === "check_in";

  useAccessibilityAnnouncement(`${result.title}. ${result.message}`);
  useEffect(() => {
    if (!isReopened) playResultHaptic(result.tone);
  }, [result.tone, isReopened]);

  // Going back to the scanner could read the same code again.
  const handleDonePress = () => (isCheckIn && !isReopened ? router.dismissTo("/") : goBack());

  return (
    <Screen
      title={isCheckIn ? "Check in" : "Attendance"}
      leading="close"
      footer={
        nextStepButton ? (
          <Button {...nextStepButton} />
        ) : (
          <Button label="Done" onPress={handleDonePress} />
        )
      }
    >
      <ScrollBody>
        {isCheckIn && <CheckInWindowNotice submission={submission} />}
        <StateView {...result}>
          <View style={styles.summary}>
            <RowGroup>
              {isCheckIn ? (
                <EventSummaryRow eventId={submission.eventId} fallbackTitle={submission.title} />
              ) : (
                <ListRow
                  isTruncated
                  title={submission.title}
                  leading={<Tile tone="violet" icon={BookOpen} />}
                />
              )}
              <ListRow
                title={submission.studentId}
                subtitle={`${getTimeLabel(submission)} ${formatDayAndTime(submission.recordedAt, clock)}`}
                leading={<Tile icon={IdCard} />}
              />
            </RowGroup>
          </View>
        </StateView>
      </ScrollBody>
    </Screen>
  );
};

export default SubmissionResult;

const styles = StyleSheet.create({
  // Cancels the padding of StateView, which aligns the card with the footer's button.
  summary: { marginHorizontal: -SPACING.lg },
});
