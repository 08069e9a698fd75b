import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Badge from "@/components/ui/Badge";
import ListRow from "@/components/ui/ListRow";
import { useClock } from "@/hooks/useClock";
import { formatTaskDueDate, isTaskOverdue } from "@/utils/tasks";
import { createExcerpt } from "@/utils/text";

import TaskCheckbox from "./TaskCheckbox";
import TaskSyncStatus from "./TaskSyncStatus";

const renderTitle = ({ title, done }) =>
  done ? (
    <AppText color="textMuted" style={styles.doneTitle}>
      {title}
    </AppText>
  ) : (
    title
  );

const renderSubtitle = (task, clock) => {
  if (task.done) return null;
  if (task.dueAt === null) return task.notes && createExcerpt(task.notes);
  const dueText = formatTaskDueDate(task, clock);
  if (!isTaskOverdue(task, clock)) return dueText;
  return (
    <AppText variant="secondaryBold" color="danger">
      {dueText}
    </AppText>
  );
};

const TaskRow = ({ task }) => (
  <View style={styles.row}>
    <TaskCheckbox task={task} />
    <View style={styles.content}>
      <ListRow
        title={renderTitle(task)}
        subtitle={renderSubtitle(task, useClock())}
        badge={task.source === "assigned" && <Badge label="Assigned" />}
        onPress={() => router.navigate(`/tasks/${task.id}`)}
      >
        <TaskSyncStatus taskId={task.id} />
      </ListRow>
    </View>
  </View>
);

export default TaskRow;

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 2 },
  content: { flex: 1 },
  doneTitle: { textDecorationLine: "line-through" },
});
