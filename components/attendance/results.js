import BookX from "lucide-react-native/icons/book-x";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Hourglass from "lucide-react-native/icons/hourglass";
import Lock from "lucide-react-native/icons/lock";
import ScanSearch from "lucide-react-native/icons/scan-search";
import TimerOff from "lucide-react-native/icons/timer-off";

import { formatDayAndTime } from "@/utils/dates";
import { getErrorMessage } from "@/utils/errorMessages";
import { getDisplayStatus, getExpiryTime } from "@/utils/submissions";

const ACCEPTED_RESULTS = {
  check_in: { title: "You're checked in", message: "Enjoy the event." },
  attendance: { title: "Attendance recorded", message: "You're on the register." },
};

const UNLISTED_COURSE_RESULT = {
  icon: BookX,
  message: "Choose another course, or ask your lecturer which one to use.",
  nextStep: "retry",
};

const REJECTED_RESULTS = {
  check_in_not_open: {
    icon: CalendarClock,
    tone: "warning",
    message: "You're early. Check in again once it opens.",
    nextStep: "retry",
  },
  check_in_closed: {
    icon: CalendarX,
    message: "If you were there, ask a member of staff to add you.",
    nextStep: "contact",
  },
  check_in_code_unknown: {
    icon: ScanSearch,
    message: "Use the code that's on show at the venue now. It may have changed.",
    nextStep: "retry",
  },
  course_archived: UNLISTED_COURSE_RESULT,
  course_unknown: UNLISTED_COURSE_RESULT,
  recorded_at_out_of_range: {
    icon: ClockAlert,
    message: "This wasn't recorded. Set your phone's date and time to automatic, then try again.",
    nextStep: "retry",
  },
  submission_expired: {
    icon: TimerOff,
    title: "Not sent in time",
    message: "This didn't reach the department within 24 hours. Ask a member of staff to add you.",
    nextStep: "contact",
  },
  submission_not_saved: {
    icon: HardDrive,
    message: "This won't be sent later. Free up some storage or get online, then try again.",
    nextStep: "retry",
  },
};

export const describeRejection = (code) => ({
  icon: CircleAlert,
  tone: "danger",
  title: code in REJECTED_RESULTS ? getErrorMessage({ code }) : "Not recorded",
  message: getErrorMessage({ code }),
  nextStep: "retry",
  ...REJECTED_RESULTS[code],
});

/** Returns the StateView props of a submission's result, and the name of its `nextStep`. */
export const describeResult = (submission, userId, clock) => {
  switch (getDisplayStatus(submission, userId, clock)) {
    case "accepted":
      return { icon: Check, tone: "success", ...ACCEPTED_RESULTS[submission.kind] };
    case "duplicate":
      return {
        icon: CheckCheck,
        tone: "primary",
        title: getErrorMessage({ code: submission.rejectionCode }),
        message: "This student ID is on the list, so there's nothing more to do.",
      };
    case "pending":
      return {
        icon: CloudOff,
        tone: "warning",
        title: "Waiting to send",
        message: `Saved on this phone, but not recorded yet. Open Homerow with a connection by ${formatDayAndTime(getExpiryTime(submission), clock)} and it will send itself.`,
      };
    case "unauthorized":
      return {
        icon: Lock,
        tone: "warning",
        title: "Sign in to send this",
        message:
          "You were signed out before it was sent. Sign in to the same account within 24 hours of the time below.",
        nextStep: "signIn",
      };
    case "unconfirmed":
      return {
        icon: Hourglass,
        tone: "warning",
        title: "Not confirmed",
        message:
          "It's been over 24 hours. Get online to see whether this arrived, or ask a member of staff.",
        nextStep: "contact",
      };
    default:
      return describeRejection(submission.rejectionCode);
  }
};
