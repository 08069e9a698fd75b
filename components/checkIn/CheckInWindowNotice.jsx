import Clock from "lucide-react-native/icons/clock";

import Banner from "@/components/ui/Banner";
import { useEvent } from "@/hooks/useCalendar";
import { useClock } from "@/hooks/useClock";
import { getCheckInStatus } from "@/utils/calendarItems";
import { formatDayAndTime } from "@/utils/dates";
import { isPending } from "@/utils/submissions";

const WINDOW_ERROR_CODES = ["check_in_not_open", "check_in_closed"];

/** Gives the opening or closing time that a check-in missed, also before the server has answered. */
const CheckInWindowNotice = ({ submission }) => {
  const clock = useClock();
  const event = useEvent(submission.eventId).data;
  const isRelevant = isPending(submission) || WINDOW_ERROR_CODES.includes(submission.rejectionCode);
  if (!event || !isRelevant) return null;
  const checkInStatus = getCheckInStatus(event, { now: Date.parse(submission.recordedAt) });
  if (checkInStatus === "open") return null;

  const [timeText, pendingAdvice] =
    checkInStatus === "upcoming"
      ? [`Opens ${formatDayAndTime(event.checkInOpensAt, clock)}`, "Check in again then."]
      : [`Closed ${formatDayAndTime(event.checkInClosesAt, clock)}`, "Tell a member of staff."];
  return (
    <Banner
      icon={Clock}
      message={
        isPending(submission) ? `${timeText}, so this may not count. ${pendingAdvice}` : timeText
      }
    />
  );
};

export default CheckInWindowNotice;
