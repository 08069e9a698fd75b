import { uuid } from "expo-modules-core";
import { useState } from "react";

import TaskForm from "@/components/tasks/TaskForm";
import { useTaskFormKey } from "@/hooks/useTasks";

const createBlankTask = () => ({
  id: uuid.v4(),
  title: "",
  notes: null,
  dueAt: null,
  source: "personal",
  done: false,
  deleted: false,
  updatedAt: new Date(0).toISOString(),
});

const NewTaskScreen = () => {
  const [task] = useState(createBlankTask);
  return <TaskForm key={useTaskFormKey()} task={task} isNew />;
};

export default NewTaskScreen;
