import { router } from "expo-router";

import ListRow from "@/components/ui/ListRow";
import { useClock } from "@/hooks/useClock";
import { useCachedModule } from "@/hooks/useModules";
import { formatClockTime, formatDayAndMonth, isWithinNextWeek } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import ChangeNotice from "./ChangeNotice";
import DateTile from "./DateTile";
import DueBadge from "./DueBadge";

/** A deadline with its date, for a list that is not grouped by day. */
const DeadlineRow = ({ deadline }) => {
  const clock = useClock();
  const module = useCachedModule(deadline.moduleId);
  const date = !isWithinNextWeek(deadline.dueAt, clock) && formatDayAndMonth(deadline.dueAt, clock);
  return (
    <ListRow
      title={deadline.title}
      subtitle={joinDetails(module?.code, date, formatClockTime(deadline.dueAt, clock))}
      leading={<DateTile timestamp={deadline.dueAt} tone="warning" />}
      badge={<DueBadge deadline={deadline} />}
      onPress={() => router.navigate(`/deadlines/${deadline.id}`)}
    >
      <ChangeNotice item={deadline} />
    </ListRow>
  );
};

export default DeadlineRow;
