import Badge from "@/components/ui/Badge";
import { useClock } from "@/hooks/useClock";
import { isDeadlineUpcoming } from "@/utils/calendarItems";
import { formatRelativeDay, getDayOffset } from "@/utils/dates";

const DueBadge = ({ deadline }) => {
  const clock = useClock();
  if (!isDeadlineUpcoming(deadline, clock)) return <Badge label="Passed" tone="neutral" />;
  const dayOffset = getDayOffset(deadline.dueAt, clock);
  if (dayOffset > 1) return <Badge label={`${dayOffset} days`} tone="neutral" />;
  return (
    <Badge
      label={formatRelativeDay(deadline.dueAt, clock)}
      tone={dayOffset === 0 ? "danger" : "warning"}
    />
  );
};

export default DueBadge;
