import { createResponse } from "./responses";

export const createState = () => ({ tasksByUserId: {} });

export const handlers = {
  "GET /me/tasks": ({ state, user }) =>
    createResponse({ items: (state.tasksByUserId[user.id] ?? []).filter((task) => !task.deleted) }),
  "PUT /me/tasks/{id}": ({ state, user, pathParams: { id }, body }) => {
    const tasks = state.tasksByUserId[user.id] ?? [];
    const storedTask = tasks.find((task) => task.id === id);
    if (storedTask && Date.parse(storedTask.updatedAt) >= Date.parse(body.updatedAt))
      return createResponse(storedTask);
    const task = { id, source: "personal", ...storedTask, ...body };
    state.tasksByUserId[user.id] = [...tasks.filter((other) => other !== storedTask), task];
    return createResponse(task);
  },
};
