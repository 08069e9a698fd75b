import Check from "lucide-react-native/icons/check";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import SignInGate from "@/components/account/SignInGate";
import DiscardGuard from "@/components/navigation/DiscardGuard";
import { goBack } from "@/components/navigation/links";
import Screen from "@/components/navigation/Screen";
import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import ScrollBody from "@/components/ui/ScrollBody";
import TextField from "@/components/ui/TextField";
import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { useUserId } from "@/hooks/queries";
import { useServices } from "@/hooks/useServices";
import { useTaskActions } from "@/hooks/useTasks";
import { normalizeTask, validateTask } from "@/utils/tasks";

/** The screen that adds or edits a personal task. It contains SignInGate, so input survives a 401. */
const TaskForm = ({ task, isNew = false }) => {
  const { DueDatePicker } = useServices();
  const { saveTask, deleteTask } = useTaskActions();
  const isSignedIn = useUserId() !== null;
  // Only changed fields are held, so the others follow edits that arrive from another phone.
  const [changes, setChanges] = useState({});
  const [showsErrors, setShowsErrors] = useState(false);
  const [isSaved, setIsSaved] = useState(false);

  const draft = { ...task, ...changes };
  const errors = validateTask(draft);
  const hasChanges = Object.entries(changes).some(
    ([fieldName, value]) => (value ?? "") !== (task[fieldName] ?? ""),
  );

  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  const createChangeHandler = (fieldName) => (value) =>
    setChanges((previousChanges) => ({ ...previousChanges, [fieldName]: value }));

  const handleTaskSavePress = async () => {
    setShowsErrors(true);
    if (Object.values(errors).some(Boolean)) return;
    const message = isNew ? "Task added" : "Task saved";
    // An unchanged copy would overwrite any edit from another phone that has not arrived yet.
    setIsSaved(!hasChanges || (await saveTask(normalizeTask(draft), message)));
  };

  const handleTaskDeletePress = async () => setIsSaved(await deleteTask(task));

  return (
    <Screen
      title={isNew ? "New task" : "Edit task"}
      actions={
        isSignedIn && !isNew ? (
          <IconButton
            variant="onAppBar"
            icon={Trash2}
            label="Delete task"
            onPress={handleTaskDeletePress}
          />
        ) : null
      }
      footer={isSignedIn && <Button label="Save task" icon={Check} onPress={handleTaskSavePress} />}
    >
      <SignInGate subject="tasks">
        <ScrollBody>
          <TextField
            multiline
            label="Title"
            placeholder="What do you need to do?"
            value={draft.title}
            error={showsErrors && errors.title}
            onChangeText={createChangeHandler("title")}
            autoFocus={isNew}
            enterKeyHint="done"
            submitBehavior="blurAndSubmit"
            style={styles.title}
          />
          <DueDatePicker value={draft.dueAt} onChange={createChangeHandler("dueAt")} />
          <TextField
            multiline
            label="Notes"
            placeholder="Add any details (optional)"
            value={draft.notes ?? ""}
            error={showsErrors && errors.notes}
            onChangeText={createChangeHandler("notes")}
          />
        </ScrollBody>
      </SignInGate>
      <DiscardGuard hasChanges={hasChanges && !isSaved} />
    </Screen>
  );
};

export default TaskForm;

const styles = StyleSheet.create({
  title: { minHeight: MIN_TOUCH_SIZE },
});
