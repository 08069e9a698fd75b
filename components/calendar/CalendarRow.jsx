import { router } from "expo-router";

import CheckInButton from "@/components/checkIn/CheckInButton";
import ReminderBell from "@/components/reminders/ReminderBell";
import ListRow from "@/components/ui/ListRow";
import Tile from "@/components/ui/Tile";
import { CATEGORIES } from "@/constants/categories";
import { useClock } from "@/hooks/useClock";
import { useCachedModule } from "@/hooks/useModules";
import { useReminder } from "@/hooks/useReminder";
import { formatEventInterval, getCheckInStatus } from "@/utils/calendarItems";
import { formatClockTime } from "@/utils/dates";
import { formatLeadTime, getItemPath } from "@/utils/reminders";
import { joinDetails } from "@/utils/text";

import ChangeNotice from "./ChangeNotice";

/** An event or deadline under its day's heading. */
const CalendarRow = ({ itemType, item }) => {
  const clock = useClock();
  const module = useCachedModule(item.moduleId);
  const reminder = useReminder(item.id);
  const isEvent = itemType === "event";
  const isCheckInOpen = isEvent && getCheckInStatus(item, clock) === "open";
  const { tone, icon } = isEvent ? CATEGORIES.events : CATEGORIES.deadlines;
  const details = isEvent
    ? joinDetails(formatEventInterval(item, clock), item.venue)
    : joinDetails(`Due ${formatClockTime(item.dueAt, clock)}`, module?.code);
  return (
    <ListRow
      title={item.title}
      subtitle={joinDetails(details, reminder && `${formatLeadTime(reminder.leadMinutes)} before`)}
      leading={<Tile tone={tone} icon={icon} />}
      action={
        isCheckInOpen ? (
          <CheckInButton event={item} />
        ) : (
          <ReminderBell itemType={itemType} item={item} />
        )
      }
      onPress={() => router.navigate(getItemPath({ itemType, itemId: item.id }))}
    >
      <ChangeNotice item={item} />
    </ListRow>
  );
};

export default CalendarRow;
