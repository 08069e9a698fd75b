import Flag from "lucide-react-native/icons/flag";

import DeadlineRow from "@/components/calendar/DeadlineRow";
import EmptyRow from "@/components/ui/EmptyRow";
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
        {moduleDeadlines.length === 0 && <EmptyRow icon={Flag} text="No upcoming deadlines" />}
      </RowGroup>
    </>
  );
};

export default ModuleDeadlines;
