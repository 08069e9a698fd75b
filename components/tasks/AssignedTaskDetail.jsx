import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Check from "lucide-react-native/icons/check";
import School from "lucide-react-native/icons/school";
import Undo2 from "lucide-react-native/icons/undo-2";

import Screen from "@/components/navigation/Screen";
import QueryBody from "@/components/query/QueryBody";
import Badge from "@/components/ui/Badge";
import Button from "@/components/ui/Button";
import DetailHero from "@/components/ui/DetailHero";
import ListRow from "@/components/ui/ListRow";
import RowGroup from "@/components/ui/RowGroup";
import TextSection from "@/components/ui/TextSection";
import Tile from "@/components/ui/Tile";
import { useClock } from "@/hooks/useClock";
import { useTaskActions } from "@/hooks/useTasks";
import { formatClockTime, formatFullDate } from "@/utils/dates";
import { isTaskOverdue } from "@/utils/tasks";

import TaskSyncStatus from "./TaskSyncStatus";

const MARK_DONE_PROPS = { label: "Mark as done", icon: Check };
const MARK_NOT_DONE_PROPS = { label: "Mark as not done", icon: Undo2, variant: "secondary" };

const AssignedTaskDetail = ({ task, query }) => {
  const clock = useClock();
  const { toggleTask } = useTaskActions();
  const buttonProps = task.done ? MARK_NOT_DONE_PROPS : MARK_DONE_PROPS;

  const renderHero = () => (
    <DetailHero title={task.title}>
      <Badge label="Assigned" />
      {isTaskOverdue(task, clock) && <Badge label="Overdue" tone="danger" />}
      {task.done && <Badge label="Done" tone="success" icon={Check} />}
    </DetailHero>
  );

  return (
    <Screen title="Task" footer={<Button {...buttonProps} onPress={() => toggleTask(task)} />}>
      <QueryBody query={query} renderHero={renderHero}>
        {() => (
          <>
            <RowGroup>
              <ListRow
                title={task.dueAt ? `Due at ${formatClockTime(task.dueAt, clock)}` : "No due date"}
                subtitle={task.dueAt && formatFullDate(task.dueAt, clock)}
                leading={<Tile tone="warning" icon={CalendarClock} />}
              />
              <ListRow
                title="Set by the department"
                subtitle="Tick it off when you've done it"
                leading={<Tile icon={School} />}
              />
            </RowGroup>
            <TaskSyncStatus taskId={task.id} />
            <TextSection title="Notes" text={task.notes} />
          </>
        )}
      </QueryBody>
    </Screen>
  );
};

export default AssignedTaskDetail;
