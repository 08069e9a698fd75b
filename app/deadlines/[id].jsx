import { router, useLocalSearchParams } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import Layers from "lucide-react-native/icons/layers";

import ChangeNotice from "@/components/calendar/ChangeNotice";
import DueBadge from "@/components/calendar/DueBadge";
import Screen from "@/components/navigation/Screen";
import QueryBody from "@/components/query/QueryBody";
import ReminderCard from "@/components/reminders/ReminderCard";
import DetailHero from "@/components/ui/DetailHero";
import ListRow from "@/components/ui/ListRow";
import RowGroup from "@/components/ui/RowGroup";
import TextSection from "@/components/ui/TextSection";
import Tile from "@/components/ui/Tile";
import { useDeadline } from "@/hooks/useCalendar";
import { useClock } from "@/hooks/useClock";
import { useCachedModule } from "@/hooks/useModules";
import { isDeadlineUpcoming } from "@/utils/calendarItems";
import { formatClockTime, formatFullDate } from "@/utils/dates";

const renderHero = (deadline) => (
  <DetailHero title={deadline.title}>
    <DueBadge deadline={deadline} />
  </DetailHero>
);

const DeadlineScreen = () => {
  const clock = useClock();
  const query = useDeadline(useLocalSearchParams().id);
  const module = useCachedModule(query.data?.moduleId);
  return (
    <Screen title="Deadline">
      <QueryBody query={query} renderHero={renderHero}>
        {(deadline) => (
          <>
            <ChangeNotice item={deadline} isBanner />
            <RowGroup>
              <ListRow
                title={`Due at ${formatClockTime(deadline.dueAt, clock)}`}
                subtitle={formatFullDate(deadline.dueAt, clock)}
                leading={<Tile tone="warning" icon={Flag} />}
              />
              {module && (
                <ListRow
                  title={module.title}
                  subtitle={module.code}
                  leading={<Tile icon={Layers} />}
                  onPress={() => router.navigate(`/modules/${module.id}`)}
                />
              )}
            </RowGroup>
            <TextSection title="Details" text={deadline.details} />
            {isDeadlineUpcoming(deadline, clock) && (
              <ReminderCard key={deadline.id} itemType="deadline" item={deadline} />
            )}
          </>
        )}
      </QueryBody>
    </Screen>
  );
};

export default DeadlineScreen;
