import { router } from "expo-router";

import CheckInButton from "@/components/checkIn/CheckInButton";
import ListRow from "@/components/ui/ListRow";
import { useClock } from "@/hooks/useClock";
import { useIsLargeText } from "@/hooks/useScaledWidth";
import { getCheckInStatus } from "@/utils/calendarItems";
import { formatClockTime, formatDayAndTime, HOUR_MS, isWithinNextWeek } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import ChangeNotice from "./ChangeNotice";
import DateTile from "./DateTile";

const describeEventTime = ({ startAt, endAt }, clock, hasDateTile) => {
  if (Date.parse(startAt) > clock.now) {
    const formatStart =
      hasDateTile && isWithinNextWeek(startAt, clock) ? formatClockTime : formatDayAndTime;
    return formatStart(startAt, clock);
  }
  const formatEnd =
    Date.parse(endAt) - clock.now < 12 * HOUR_MS ? formatClockTime : formatDayAndTime;
  return `until ${formatEnd(endAt, clock)}`;
};

/** An event with its date, for a list that is not grouped by day. */
const EventRow = ({ event }) => {
  const clock = useClock();
  const hasDateTile = !useIsLargeText();
  const isCheckInOpen = getCheckInStatus(event, clock) === "open";
  return (
    <ListRow
      title={event.title}
      subtitle={joinDetails(event.venue, describeEventTime(event, clock, hasDateTile))}
      leading={<DateTile timestamp={event.startAt} tone="teal" />}
      action={isCheckInOpen && <CheckInButton event={event} />}
      onPress={() => router.navigate(`/events/${event.id}`)}
    >
      <ChangeNotice item={event} />
    </ListRow>
  );
};

export default EventRow;
