import { useState } from "react";

import SignInGate from "@/components/account/SignInGate";
import Screen from "@/components/navigation/Screen";
import QueryFallback, { RemovedState } from "@/components/query/QueryFallback";
import ScrollBody from "@/components/ui/ScrollBody";
import { useTasks } from "@/hooks/useTasks";

import AssignedTaskDetail from "./AssignedTaskDetail";
import TaskForm from "./TaskForm";

/** The form of a personal task, the detail of an assigned one, or the reason that there is neither. */
const TaskDetail = ({ taskId }) => {
  const query = useTasks();
  const task = query.data?.find(({ id }) => id === taskId);

  // The form stays mounted, with its input, when a 401 or a deletion removes task from the list.
  const [personalTask, setPersonalTask] = useState(null);
  if (task?.source === "personal" && task !== personalTask) setPersonalTask(task);

  if (personalTask) return <TaskForm task={personalTask} />;
  if (task) return <AssignedTaskDetail task={task} query={query} />;

  const isRemoved = !query.isPartial && !query.isFetching && !query.error;
  return (
    <Screen title="Task">
      <SignInGate subject="tasks">
        <ScrollBody>{isRemoved ? <RemovedState /> : <QueryFallback query={query} />}</ScrollBody>
      </SignInGate>
    </Screen>
  );
};

export default TaskDetail;
