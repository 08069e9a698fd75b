import { isDeadlineUpcoming, isEventCurrent } from "./calendarItems";
import { sortByTime } from "./collections";
import { DAY_MS, getHour, isWithinNextWeek } from "./dates";

const URGENT_DURATION_MS = 7 * DAY_MS;
const LATEST_ANNOUNCEMENT_COUNT = 5;

const isActiveUrgent = ({ category, pinned, publishedAt }, { now }) =>
  category === "urgent" && (pinned || now - Date.parse(publishedAt) < URGENT_DURATION_MS);

export const selectHomeContent = (
  { announcements, urgentAnnouncements, deadlines, events },
  clock,
) => ({
  urgentAnnouncements: sortByTime(urgentAnnouncements, "publishedAt")
    .reverse()
    .filter((announcement) => isActiveUrgent(announcement, clock)),
  deadlines: deadlines.filter(
    (deadline) => isDeadlineUpcoming(deadline, clock) && isWithinNextWeek(deadline.dueAt, clock),
  ),
  events: events.filter(
    (event) => isEventCurrent(event, clock) && isWithinNextWeek(event.startAt, clock),
  ),
  latestAnnouncements: sortByTime(announcements, "publishedAt")
    .reverse()
    .filter((announcement) => !isActiveUrgent(announcement, clock))
    .slice(0, LATEST_ANNOUNCEMENT_COUNT),
});

export const getGreeting = (clock) => {
  const hour = getHour(clock.now, clock);
  if (hour < 12) return "Good morning";
  return hour < 18 ? "Good afternoon" : "Good evening";
};
