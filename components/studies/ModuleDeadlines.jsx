import DeadlineRow from "@/components/calendar/DeadlineRow";
import ListRow from "@/components/ui/ListRow";
import RowGroup from "@/components/ui/RowGroup";
import SectionHeading from "@/components/ui/SectionHeading";
import { useClock } from "@/hooks/useClock";
import { groupDeadlinesByModule } from "@/utils/studies";

const ModuleDeadlines = ({ moduleId, deadlines }) => {
  const moduleDeadlines = groupDeadlinesByModule(deadlines, useClock()).get(moduleId) ?? [];
  return (
    <>
      <SectionHeading title="Upcoming deadlines" />
      <RowGroup>
        {moduleDeadlines.map((deadline) => (
          <DeadlineRow key={deadline.id} deadline={deadline} />
        ))}
        {moduleDeadlines.length === 0 && <ListRow subtitle="No upcoming deadlines" />}
      </RowGroup>
    </>
  );
};

export default ModuleDeadlines;
