import { router } from "expo-router";
import ListChecks from "lucide-react-native/icons/list-checks";

import EmptyRow from "@/components/ui/EmptyRow";
import ListRow from "@/components/ui/ListRow";
import RowGroup from "@/components/ui/RowGroup";
import SectionHeading from "@/components/ui/SectionHeading";
import { useDueTasks, useTasks } from "@/hooks/useTasks";
import { formatCount } from "@/utils/text";

import TaskRow from "./TaskRow";

// The section is not virtualised.
const MAX_ROW_COUNT = 10;

const openTasks = () => router.navigate("/tasks");

const DueTasksSection = () => {
  const { data, error, isPartial } = useTasks();
  const dueTasks = useDueTasks();
  if (!data && !error) return null;

  const hiddenCount = dueTasks.length - MAX_ROW_COUNT;
  return (
    <>
      <SectionHeading
        title="Your tasks"
        action={{ label: "See all", "aria-label": "See all tasks", onPress: openTasks }}
      />
      <RowGroup>
        {dueTasks.slice(0, MAX_ROW_COUNT).map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        {hiddenCount > 0 && (
          <ListRow title={`${formatCount(hiddenCount, "more task")} due`} onPress={openTasks} />
        )}
        {dueTasks.length === 0 && (
          <EmptyRow
            icon={ListChecks}
            text={isPartial ? "Your tasks haven't loaded yet" : "No tasks due in the next week"}
          />
        )}
      </RowGroup>
    </>
  );
};

export default DueTasksSection;
