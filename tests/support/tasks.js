import { screen } from "@testing-library/react-native";

import { buildUser } from "@/tests/factories/content";

import { enterText, pressButton, pressControl } from "./actions";
import { api, renderApp } from "./app";

export const PUT_TASK = "PUT /me/tasks/{id}";
export const TASK_OWNER = buildUser();

export const getServerTasks = () => api.state.tasksByUserId[TASK_OWNER.id];

export const setServerTasks = (tasks) => {
  api.state.tasksByUserId[TASK_OWNER.id] = tasks;
};

export const renderTasks = (tasks, url = "/tasks") => {
  setServerTasks(tasks);
  return renderApp(url, { user: TASK_OWNER });
};

export const queryCheckbox = (name) => screen.queryByRole("checkbox", { name });

export const pressCheckbox = (name) => pressControl("checkbox", name);

export const addTask = async (title) => {
  await pressButton("Add task");
  await enterText("Title", title);
  await pressButton("Save task");
};
