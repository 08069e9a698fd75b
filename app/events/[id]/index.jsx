import { router, useLocalSearchParams } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import ScanLine from "lucide-react-native/icons/scan-line";

import ChangeNotice from "@/components/calendar/ChangeNotice";
import Screen from "@/components/navigation/Screen";
import QueryBody, { getAvailableData } from "@/components/query/QueryBody";
import ReminderCard from "@/components/reminders/ReminderCard";
import Badge from "@/components/ui/Badge";
import Button from "@/components/ui/Button";
import DetailHero from "@/components/ui/DetailHero";
import ListRow from "@/components/ui/ListRow";
import RowGroup from "@/components/ui/RowGroup";
import TextSection from "@/components/ui/TextSection";
import Tile from "@/components/ui/Tile";
import { useEvent } from "@/hooks/useCalendar";
import { useClock } from "@/hooks/useClock";
import { formatEventInterval, getCheckInStatus } from "@/utils/calendarItems";
import { formatDayAndTime, formatFullDate, formatRelativeDay } from "@/utils/dates";

const describeCheckIn = (event, clock) =>
  ({
    upcoming: {
      badge: { label: formatRelativeDay(event.startAt, clock), tone: "teal" },
      text: `Check-in opens ${formatDayAndTime(event.checkInOpensAt, clock)}`,
    },
    open: {
      badge: { label: "Check-in open", tone: "success" },
      text: `Check-in closes ${formatDayAndTime(event.checkInClosesAt, clock)}`,
    },
    closed: {
      badge: { label: "Check-in closed", tone: "neutral" },
      text: `Check-in closed ${formatDayAndTime(event.checkInClosesAt, clock)}`,
    },
  })[getCheckInStatus(event, clock)];

const EventScreen = () => {
  const clock = useClock();
  const { id } = useLocalSearchParams();
  const query = useEvent(id);
  const checkInStatus = getAvailableData(query) ? getCheckInStatus(query.data, clock) : "closed";

  const renderHero = (event) => (
    <DetailHero title={event.title}>
      <Badge {...describeCheckIn(event, clock).badge} />
    </DetailHero>
  );

  return (
    <Screen
      title="Event"
      footer={
        checkInStatus !== "closed" && (
          <Button
            label="Check in"
            icon={ScanLine}
            variant={checkInStatus === "open" ? "primary" : "secondary"}
            onPress={() => router.navigate(`/events/${id}/check-in`)}
          />
        )
      }
    >
      <QueryBody query={query} renderHero={renderHero}>
        {(event) => (
          <>
            <ChangeNotice item={event} isBanner />
            <RowGroup>
              <ListRow
                title={formatEventInterval(event, clock)}
                subtitle={formatFullDate(event.startAt, clock)}
                leading={<Tile tone="teal" icon={Clock} />}
              />
              <ListRow
                title={event.venue}
                subtitle={describeCheckIn(event, clock).text}
                leading={<Tile tone="teal" icon={MapPin} />}
              />
            </RowGroup>
            <TextSection title="About" text={event.description} />
            {Date.parse(event.startAt) > clock.now && (
              <ReminderCard key={event.id} itemType="event" item={event} />
            )}
          </>
        )}
      </QueryBody>
    </Screen>
  );
};

export default EventScreen;
