import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";

import SignInGate from "@/components/account/SignInGate";
import Screen from "@/components/navigation/Screen";
import TaskList from "@/components/tasks/TaskList";
import Button from "@/components/ui/Button";
import { useUserId } from "@/hooks/queries";

const TasksScreen = () => {
  const isSignedIn = useUserId() !== null;
  return (
    <Screen
      title="Tasks"
      footer={
        isSignedIn && (
          <Button label="Add task" icon={Plus} onPress={() => router.navigate("/tasks/new")} />
        )
      }
    >
      <SignInGate subject="tasks">
        <TaskList />
      </SignInGate>
    </Screen>
  );
};

export default TasksScreen;
