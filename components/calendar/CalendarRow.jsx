import { router } from "expo-router";

import ListRow from "@/components/ui/ListRow";
import Tile from "@/components/ui/Tile";
import { CATEGORIES } from "@/constants/categories";
import { useClock } from "@/hooks/useClock";
import { useCachedModule } from "@/hooks/useModules";
import { formatEventInterval } from "@/utils/calendarItems";
import { formatClockTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import ChangeNotice from "./ChangeNotice";

/** An event or deadline under its day's heading. */
const CalendarRow = ({ itemType, item }) => {
  const clock = useClock();
  const module = useCachedModule(item.moduleId);
  const isEvent = itemType === "event";
  const { tone, icon } = isEvent ? CATEGORIES.events : CATEGORIES.deadlines;
  const subtitle = isEvent
    ? joinDetails(formatEventInterval(item, clock), item.venue)
    : joinDetails(`Due ${formatClockTime(item.dueAt, clock)}`, module?.code);
  return (
    <ListRow
      title={item.title}
      subtitle={subtitle}
      leading={<Tile tone={tone} icon={icon} />}
      onPress={() => router.navigate(`/${itemType}s/${item.id}`)}
    >
      <ChangeNotice item={item} />
    </ListRow>
  );
};

export default CalendarRow;
