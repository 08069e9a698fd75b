import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Flag from "lucide-react-native/icons/flag";
import Megaphone from "lucide-react-native/icons/megaphone";

import DeadlineRow from "@/components/calendar/DeadlineRow";
import EventRow from "@/components/calendar/EventRow";
import EmptyWeekState from "@/components/home/EmptyWeekState";
import Greeting from "@/components/home/Greeting";
import UrgentCard from "@/components/home/UrgentCard";
import Screen from "@/components/navigation/Screen";
import AnnouncementRow from "@/components/news/AnnouncementRow";
import QuerySectionList from "@/components/query/QuerySectionList";
import { refetchActiveQueries } from "@/components/query/useRefreshControl";
import LatestGradeSection from "@/components/studies/LatestGradeSection";
import DueTasksSection from "@/components/tasks/DueTasksSection";
import OpenPollsSection from "@/components/voice/OpenPollsSection";
import { combineQueries } from "@/hooks/queries";
import { useAnnouncementList } from "@/hooks/useAnnouncements";
import { useDeadlineList, useEventList } from "@/hooks/useCalendar";
import { useClock } from "@/hooks/useClock";
import { selectHomeContent } from "@/utils/homeSections";

const createSections = ({ deadlines, events, latestAnnouncements }) => [
  {
    heading: {
      title: "Due in the next week",
      action: { label: "Calendar", onPress: () => router.navigate("/calendar") },
    },
    rows: deadlines,
    renderRow: (deadline) => <DeadlineRow deadline={deadline} />,
    emptyIcon: Flag,
    emptyText: "No upcoming deadlines",
  },
  {
    heading: { title: "Coming up" },
    rows: events,
    renderRow: (event) => <EventRow event={event} />,
    emptyIcon: CalendarDays,
    emptyText: "No events in the next week",
  },
  {
    heading: {
      title: "Latest news",
      action: {
        label: "See all",
        "aria-label": "See all news",
        onPress: () => router.navigate("/news"),
      },
    },
    rows: latestAnnouncements,
    renderRow: (announcement) => <AnnouncementRow announcement={announcement} />,
    emptyIcon: Megaphone,
    emptyText: "No news to catch up on",
  },
];

const renderHighlights = (content) => {
  if (Object.values(content).every((items) => items.length === 0)) return <EmptyWeekState />;
  if (content.urgentAnnouncements.length === 0) return null;
  return content.urgentAnnouncements.map((announcement) => (
    <UrgentCard key={announcement.id} announcement={announcement} />
  ));
};

const HomeScreen = () => {
  const clock = useClock();
  const query = combineQueries({
    announcements: useAnnouncementList(),
    urgentAnnouncements: useAnnouncementList("urgent"),
    deadlines: useDeadlineList(),
    events: useEventList(),
  });
  const content = query.data && selectHomeContent(query.data, clock);

  return (
    <Screen title="Homerow" leading="menu">
      <Greeting updatedAt={query.dataUpdatedAt} />
      <QuerySectionList
        query={{ ...query, refetch: refetchActiveQueries }}
        header={content && renderHighlights(content)}
        sections={content ? createSections(content) : []}
        footer={
          <>
            <OpenPollsSection />
            <DueTasksSection />
            <LatestGradeSection />
          </>
        }
        showsLastUpdated={false}
      />
    </Screen>
  );
};

export default HomeScreen;
