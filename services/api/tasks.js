import { getList, httpClient, requireField } from "./client";

/** @typedef {import("./client").Schemas["Task"]} Task */

/** @returns {Promise<Task[]>} */
export const listTasks = async () => (await getList("/me/tasks")).items;

/**
 * Resolves with the winning version, which is a tombstone if the task is deleted.
 * @param {Task} task
 * @returns {Promise<Task>}
 */
export const putTask = async ({ id, title, notes, dueAt, done, deleted, updatedAt }) =>
  requireField(
    await httpClient.put(`/me/tasks/${id}`, { title, notes, dueAt, done, deleted, updatedAt }),
    "updatedAt",
  );
