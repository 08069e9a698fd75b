import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import { createPersonalKey, queryClient } from "@/services/queryClient";
import { useSessionStore } from "@/stores/session";
import { applyTaskEdits, fetchTaskList, saveTaskEdit, useTaskEditStore } from "@/stores/taskEdits";
import { showToast } from "@/stores/toast";
import { isTaskDue, quoteTaskTitle } from "@/utils/tasks";

import { usePersonalQuery, useUserId } from "./queries";
import { useClock } from "./useClock";

const TASKS_QUERY = { queryKey: ["tasks"], queryFn: fetchTaskList, meta: { isPersisted: true } };

export const getCachedTaskList = (userId) =>
  queryClient.getQueryData(createPersonalKey(userId, ...TASKS_QUERY.queryKey));

/** @returns {import("@/stores/taskEdits").TaskEdit[]} The signed-in account's edits. */
export const useTaskEdits = () => {
  const userId = useUserId();
  return useTaskEditStore(
    useShallow(({ edits }) => edits.filter((edit) => edit.userId === userId)),
  );
};

/**
 * A query of the cached server list with this phone's edits applied. `isPartial` is true while the
 * list has never loaded, so `data` holds only the edits, or is undefined without any.
 */
export const useTasks = () => {
  const { data: list, dataUpdatedAt, error, isFetching, refetch } = usePersonalQuery(TASKS_QUERY);
  const edits = useTaskEdits();
  const tasks = useMemo(() => applyTaskEdits(list, edits), [list, edits]);
  const isPartial = list === undefined;
  return {
    data: isPartial && tasks.length === 0 ? undefined : tasks,
    dataUpdatedAt,
    isPartial,
    error,
    isFetching,
    refetch,
  };
};

/** The unfinished tasks that are overdue or due within 7 days, earliest first. Empty for a guest. */
export const useDueTasks = () => {
  const clock = useClock();
  const { data = [] } = useTasks();
  return data.filter((task) => isTaskDue(task, clock));
};

/** Each action resolves with true once its edit is written to storage, or with false. */
export const useTaskActions = () => {
  const userId = useUserId();

  const saveTask = async (task, message, toastAction) => {
    const isSaved = await saveTaskEdit(userId, task);
    if (isSaved) showToast(message, toastAction);
    return isSaved;
  };
  const saveWithUndo = (task, changes, message) =>
    saveTask({ ...task, ...changes }, message, {
      label: "Undo",
      onPress: () => saveTaskEdit(userId, task),
    });

  return {
    saveTask,
    deleteTask: (task) => saveWithUndo(task, { deleted: true }, "Task deleted"),
    toggleTask: (task) =>
      saveWithUndo(
        task,
        { done: !task.done },
        `${quoteTaskTitle(task)} marked as ${task.done ? "not done" : "done"}`,
      ),
  };
};

/** The React key of a task form: it is the same after a 401, and differs for another account. */
export const useTaskFormKey = () =>
  useSessionStore((session) => session.userId ?? session.expiredUserId);
