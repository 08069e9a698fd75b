import { useLocalSearchParams } from "expo-router";

import TaskDetail from "@/components/tasks/TaskDetail";
import { useTaskFormKey } from "@/hooks/useTasks";

const TaskScreen = () => {
  const { id } = useLocalSearchParams();
  return <TaskDetail key={`${useTaskFormKey()}:${id}`} taskId={id} />;
};

export default TaskScreen;
