import CalendarDays from "lucide-react-native/icons/calendar-days";

import ListRow from "@/components/ui/ListRow";
import Tile from "@/components/ui/Tile";
import { useEvent } from "@/hooks/useCalendar";

/** Looks up an event. fallbackTitle stands in while it is neither cached nor reachable. */
const EventSummaryRow = ({ eventId, fallbackTitle = "Event check-in" }) => {
  const event = useEvent(eventId).data;
  return (
    <ListRow
      isTruncated
      title={event?.title ?? fallbackTitle}
      subtitle={event?.venue}
      leading={<Tile tone="teal" icon={CalendarDays} />}
    />
  );
};

export default EventSummaryRow;
