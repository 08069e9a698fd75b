import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from "@/constants/limits";

import { groupItems, sortByTime } from "./collections";
import {
  DAY_MS,
  formatDayAndTime,
  formatFullDate,
  getDayOffset,
  HOUR_MS,
  isWithinNextWeek,
} from "./dates";
import { countCharacters, formatCount } from "./text";

const MAX_QUOTED_TITLE_LENGTH = 60;

// In Hermes, localeCompare creates a native collator for each comparison.
const titleCollator = new Intl.Collator("en-GB");

export const isTaskOverdue = ({ done, dueAt }, { now }) =>
  !done && dueAt !== null && Date.parse(dueAt) < now;

/** Returns true for an unfinished task that is overdue or due within 7 days. */
export const isTaskDue = ({ done, dueAt }, clock) =>
  !done && dueAt !== null && isWithinNextWeek(dueAt, clock);

const getGroupName = (task, clock) => {
  if (task.done) return "done";
  if (task.dueAt === null) return "undated";
  if (isTaskOverdue(task, clock)) return "overdue";
  return isTaskDue(task, clock) ? "thisWeek" : "later";
};

/** Returns a Map from "overdue", "thisWeek", "later", "undated" or "done" to its tasks. */
export const groupTasks = (tasks, clock) => groupItems(tasks, (task) => getGroupName(task, clock));

/** Returns a copy of tasks, ordered by dueAt (null last) and then by title. */
export const sortTasks = (tasks) => {
  const tasksByTitle = [...tasks].sort((first, second) =>
    titleCollator.compare(first.title, second.title),
  );
  const datedTasks = tasksByTitle.filter(({ dueAt }) => dueAt !== null);
  const undatedTasks = tasksByTitle.filter(({ dueAt }) => dueAt === null);
  return [...sortByTime(datedTasks, "dueAt"), ...undatedTasks];
};

/** "Due today at 18:00", "Was due Friday 8 January" */
export const formatTaskDueDate = (task, clock) => {
  const format = getDayOffset(task.dueAt, clock) < -1 ? formatFullDate : formatDayAndTime;
  return `${isTaskOverdue(task, clock) ? "Was due" : "Due"} ${format(task.dueAt, clock)}`;
};

/** Returns the title in quotation marks, truncated to fit a toast or a banner. */
export const quoteTaskTitle = ({ title }) => {
  const excerpt = [...title].slice(0, MAX_QUOTED_TITLE_LENGTH).join("");
  return `“${excerpt}${excerpt === title ? "" : "…"}”`;
};

/** Returns the value at which an empty date picker opens: the next full hour, tomorrow. */
export const getDefaultDueAt = ({ now }) =>
  new Date(Math.ceil(now / HOUR_MS) * HOUR_MS + DAY_MS).toISOString();

const validateLength = (text, maxLength) => {
  const excessCount = countCharacters(text) - maxLength;
  return excessCount > 0 ? `Too long. Remove ${formatCount(excessCount, "character")}.` : null;
};

/** Returns the error message of each field, or null for a valid field. */
export const validateTask = ({ title, notes }) => ({
  title: title.trim() ? validateLength(title, MAX_TITLE_LENGTH) : "Give your task a title",
  notes: validateLength(notes ?? "", MAX_BODY_LENGTH),
});

/** Returns task with a single-line title, and with trimmed notes or null. */
export const normalizeTask = (task) => ({
  ...task,
  title: task.title.trim().replace(/\s+/g, " "),
  notes: task.notes?.trim() || null,
});
