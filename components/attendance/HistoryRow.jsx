import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Hourglass from "lucide-react-native/icons/hourglass";
import Lock from "lucide-react-native/icons/lock";
import X from "lucide-react-native/icons/x";

import AppText from "@/components/ui/AppText";
import Badge from "@/components/ui/Badge";
import ListRow from "@/components/ui/ListRow";
import { useUserId } from "@/hooks/queries";
import { useClock } from "@/hooks/useClock";
import { formatClockTime, formatRelativeDay } from "@/utils/dates";
import { getErrorMessage } from "@/utils/errorMessages";
import { getDisplayStatus } from "@/utils/submissions";
import { joinDetails } from "@/utils/text";

import { reopenResult } from "./links";

const KIND_LABELS = { attendance: "Class", check_in: "Event" };

const BADGES = {
  accepted: { label: "Recorded", tone: "success", icon: Check },
  pending: { label: "Waiting", tone: "warning", icon: CloudOff },
  unauthorized: { label: "Sign in to send", tone: "warning", icon: Lock },
  unconfirmed: { label: "Not confirmed", tone: "warning", icon: Hourglass },
  duplicate: { label: "Repeat", tone: "primary", icon: CheckCheck },
  rejected: { label: "Not recorded", tone: "danger", icon: X },
};

/** An entry of useAttendanceHistory. Unless it is accepted, it opens its result. */
const HistoryRow = ({ entry, showsDay }) => {
  const clock = useClock();
  const status = getDisplayStatus(entry, useUserId(), clock);
  return (
    <ListRow
      title={entry.title ?? "Event check-in"}
      subtitle={joinDetails(
        showsDay ? formatRelativeDay(entry.recordedAt, clock) : KIND_LABELS[entry.kind],
        entry.addedByStaff ? "Added by staff" : formatClockTime(entry.recordedAt, clock),
      )}
      badge={<Badge {...BADGES[status]} />}
      onPress={status === "accepted" ? undefined : () => reopenResult(entry.id)}
      accessible
    >
      {entry.rejectionCode ? (
        <AppText variant="secondary" color={BADGES[status].tone}>
          {getErrorMessage({ code: entry.rejectionCode })}
        </AppText>
      ) : null}
    </ListRow>
  );
};

export default HistoryRow;
