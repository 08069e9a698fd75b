import { useLocalSearchParams } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";

import ManualCheckInForm from "@/components/checkIn/ManualCheckInForm";
import Screen from "@/components/navigation/Screen";
import QueryBody from "@/components/query/QueryBody";
import StateView from "@/components/ui/StateView";
import { useEventList } from "@/hooks/useCalendar";

const ManualCheckInScreen = () => {
  const { eventId } = useLocalSearchParams();
  const query = useEventList();
  return (
    <Screen title="Type the code">
      <QueryBody query={query} showsLastUpdated={false}>
        {(events) =>
          events.length > 0 ? (
            <ManualCheckInForm events={events} initialEventId={eventId} />
          ) : (
            <StateView
              icon={CalendarDays}
              title="No upcoming events"
              message="There's nothing to check in to right now. Pull down to look again."
            />
          )
        }
      </QueryBody>
    </Screen>
  );
};

export default ManualCheckInScreen;
