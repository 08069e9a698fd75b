import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useMemo, useRef, useState } from "react";

import CalendarRow from "@/components/calendar/CalendarRow";
import CalendarSubscriptionButton from "@/components/calendar/CalendarSubscriptionButton";
import WeekStrip from "@/components/calendar/WeekStrip";
import Screen from "@/components/navigation/Screen";
import QuerySectionList from "@/components/query/QuerySectionList";
import Button from "@/components/ui/Button";
import ChipGroup from "@/components/ui/ChipGroup";
import StateView from "@/components/ui/StateView";
import { combineQueries } from "@/hooks/queries";
import { useDeadlineList, useEventList } from "@/hooks/useCalendar";
import { useClock } from "@/hooks/useClock";
import { groupCalendarEntries } from "@/utils/calendarItems";
import { describeDay, getEpochDay } from "@/utils/dates";

const FILTER_OPTIONS = [
  { value: null, label: "All" },
  { value: "events", label: "Events" },
  { value: "deadlines", label: "Deadlines" },
];

/** Returns a section for firstDay and for each later day that has entries. */
const createDaySections = (entriesByDay, firstDay, clock) =>
  [firstDay, ...[...entriesByDay.keys()].filter((epochDay) => epochDay > firstDay)].map(
    (epochDay) => {
      const { name, date } = describeDay(epochDay, clock);
      return {
        key: epochDay,
        heading: { title: name, detail: date },
        rows: entriesByDay.get(epochDay) ?? [],
        emptyIcon: CalendarDays,
        emptyText: "Nothing on this day",
      };
    },
  );

const CalendarScreen = () => {
  const clock = useClock();
  const listRef = useRef(null);
  const [filter, setFilter] = useState(null);
  const [pressedDay, setPressedDay] = useState(0);
  const selectedDay = Math.max(pressedDay, getEpochDay(clock.now, clock));
  const query = combineQueries({ events: useEventList(), deadlines: useDeadlineList() });

  const events = filter === "deadlines" ? undefined : query.data?.events;
  const deadlines = filter === "events" ? undefined : query.data?.deadlines;
  const entriesByDay = useMemo(
    () => groupCalendarEntries({ events: events ?? [], deadlines: deadlines ?? [] }, clock),
    [events, deadlines, clock],
  );

  const handleDaySelect = (epochDay) => {
    setPressedDay(epochDay);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <Screen title="Calendar" leading="menu" actions={<CalendarSubscriptionButton />}>
      <WeekStrip entriesByDay={entriesByDay} selectedDay={selectedDay} onSelect={handleDaySelect} />
      <QuerySectionList
        ref={listRef}
        query={query}
        header={
          <ChipGroup label="Show" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
        }
        sections={entriesByDay.size > 0 ? createDaySections(entriesByDay, selectedDay, clock) : []}
        renderRow={({ itemType, item }) => <CalendarRow itemType={itemType} item={item} />}
        emptyState={
          <StateView
            icon={CalendarDays}
            title={filter ? `No upcoming ${filter}` : "Nothing coming up"}
            message="New dates from the department will appear here."
          >
            {filter && (
              <Button label="Show everything" variant="secondary" onPress={() => setFilter(null)} />
            )}
          </StateView>
        }
      />
    </Screen>
  );
};

export default CalendarScreen;
