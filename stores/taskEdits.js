/**
 * The latest edit of each task on this phone.
 *
 * An accepted edit holds the server's response and takes the next `revision`, and a task list
 * records the revision at which it was requested. The edit applies to every older list, so neither
 * a late list response nor a query cache that was not written before the app closed reverts it.
 *
 * @typedef {object} TaskEdit
 * @property {string} userId
 * @property {import("@/services/api/tasks").Task} task
 * @property {"pending" | "accepted" | "rejected"} syncStatus
 * @property {number} [revision]
 */

import { listTasks, putTask } from "@/services/api/tasks";
import { quoteTaskTitle, sortTasks } from "@/utils/tasks";
import { isString, isTimestamp } from "@/utils/validators";

import { createPersistedStore } from "./createPersistedStore";
import { showToast } from "./toast";

const RETRYABLE_ERROR_CODES = ["server_unreachable", "rate_limit_exceeded", "unauthorized"];

const isValidEdit = ({ userId, syncStatus, task }) =>
  [userId, syncStatus, task.id, task.title].every(isString) &&
  isTimestamp(task.updatedAt) &&
  (task.dueAt === null || isTimestamp(task.dueAt));

export const useTaskEditStore = createPersistedStore({
  name: "taskEdits",
  version: 1,
  initialState: { edits: [], revision: 0 },
  isValidState: ({ edits, revision }) => edits.every(isValidEdit) && Number.isInteger(revision),
});

const listEdits = (userId) =>
  useTaskEditStore.getState().edits.filter((edit) => edit.userId === userId);

const findEdit = (userId, taskId) => listEdits(userId).find(({ task }) => task.id === taskId);

const replaceEdit = (previousEdit, nextEdit) =>
  useTaskEditStore.setState(({ edits, revision }) => ({
    edits: [...edits.filter((edit) => edit !== previousEdit), nextEdit],
    revision: nextEdit.revision ?? revision,
  }));

const removeEdits = (predicate) =>
  useTaskEditStore.setState(({ edits }) => ({ edits: edits.filter((edit) => !predicate(edit)) }));

const isAccepted = ({ syncStatus }) => syncStatus === "accepted";

const isIncludedInList = (edit, list) => isAccepted(edit) && edit.revision <= (list?.revision ?? 0);

export const fetchTaskList = async () => {
  const { revision } = useTaskEditStore.getState();
  return { revision, items: await listTasks() };
};

/** Returns the sorted tasks of list, which may be undefined, with edits applied. */
export const applyTaskEdits = (list, edits) => {
  const tasksById = new Map(list?.items.map((task) => [task.id, task]));
  for (const edit of edits) {
    if (!isIncludedInList(edit, list)) tasksById.set(edit.task.id, edit.task);
  }
  return sortTasks([...tasksById.values()].filter((task) => !task.deleted));
};

/** Queues a new version of task. Resolves with true once it is written to storage, or with false. */
export const saveTaskEdit = (userId, task) => {
  const previousEdit = findEdit(userId, task.id);
  // The server keeps the later updatedAt, and this phone's clock can be behind the stored value.
  const updatedAtMs = Math.max(
    Date.now(),
    Date.parse(task.updatedAt) + 1,
    previousEdit ? Date.parse(previousEdit.task.updatedAt) + 1 : 0,
  );
  return replaceEdit(previousEdit, {
    userId,
    task: { ...task, updatedAt: new Date(updatedAtMs).toISOString() },
    syncStatus: "pending",
  });
};

export const listPendingTaskEdits = (userId) =>
  listEdits(userId).filter(({ syncStatus }) => syncStatus === "pending");

/** Sends edit and records the outcome. Rejects with the ApiError if the request should be retried. */
export const sendTaskEdit = async (edit) => {
  const isLatestEdit = () => findEdit(edit.userId, edit.task.id) === edit;
  try {
    const task = await putTask(edit.task);
    if (!isLatestEdit()) return;
    const revision = useTaskEditStore.getState().revision + 1;
    replaceEdit(edit, { ...edit, task, syncStatus: "accepted", revision });
  } catch (error) {
    if (RETRYABLE_ERROR_CODES.includes(error.code)) throw error;
    if (!isLatestEdit()) return;
    replaceEdit(edit, { ...edit, syncStatus: "rejected" });
    showToast(`Couldn't sync ${quoteTaskTitle(edit.task)}. Check it in Tasks.`);
  }
};

export const discardTaskEdit = (edit) => removeEdits((otherEdit) => otherEdit === edit);

/** Removes the accepted edits that storedList includes, and those of every account but userId. */
export const pruneTaskEdits = (userId, storedList) =>
  removeEdits((edit) =>
    edit.userId === userId ? isIncludedInList(edit, storedList) : isAccepted(edit),
  );

export const clearTaskEdits = (userId) => removeEdits((edit) => edit.userId === userId);

export const countTaskEdits = (userId) =>
  listEdits(userId).filter((edit) => !isAccepted(edit)).length;
