import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { buildTask } from "@/tests/factories/tasks";
import { pressButton } from "@/tests/support/actions";
import { renderApp } from "@/tests/support/app";
import { getServerTasks, pressCheckbox, queryCheckbox, renderTasks } from "@/tests/support/tasks";
import { getOffsetTime } from "@/tests/support/times";

const buildTaskPerGroup = () => [
  buildTask({ title: "Renew books", dueAt: getOffsetTime({ days: -2 }), done: true }),
  buildTask({ title: "Practise SQL" }),
  buildTask({ title: "Revise subnetting", dueAt: getOffsetTime({ days: 8 }) }),
  buildTask({ title: "Book a meeting", dueAt: getOffsetTime({ days: 7 }) }),
  buildTask({ title: "Return the form", dueAt: getOffsetTime({ days: -30 }) }),
];

const listTaskTitles = () =>
  screen.getAllByRole("checkbox").map(({ props }) => props.accessibilityLabel);

describe("the task list", () => {
  it("asks a guest to sign in", async () => {
    await renderApp("/tasks");

    expect(screen.getByText("Sign in to see your tasks")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add task" })).toBeNull();
  });

  it("has an empty state", async () => {
    await renderTasks([]);

    expect(screen.getByText("No tasks yet")).toBeOnTheScreen();
  });

  it("groups tasks by due date", async () => {
    await renderTasks(buildTaskPerGroup());

    const headings = screen.getAllByRole("heading").map(({ props }) => props.children);
    expect(headings).toEqual(["Tasks", "Overdue", "This week", "Later", "No due date", "Done"]);
    expect(listTaskTitles()).toEqual([
      "Return the form",
      "Book a meeting",
      "Revise subnetting",
      "Practise SQL",
      "Renew books",
    ]);
  });

  it("says in words that a task is overdue", async () => {
    await renderTasks([buildTask({ dueAt: getOffsetTime({ days: -3 }) })]);

    expect(screen.getByText("Was due Friday 8 January")).toBeOnTheScreen();
  });

  it("hides and shows done tasks", async () => {
    await renderTasks([buildTask({ done: true })]);

    await pressButton("Hide done tasks");
    expect(queryCheckbox("Update my CV")).toBeNull();

    await pressButton("Show done tasks");
    expect(queryCheckbox("Update my CV")).toBeChecked();
  });

  it("announces the title and checked state of a ticked task to a screen reader", async () => {
    await renderTasks([buildTask()]);
    expect(queryCheckbox("Update my CV")).not.toBeChecked();

    await pressCheckbox("Update my CV");

    expect(queryCheckbox("Update my CV")).toBeChecked();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "“Update my CV” marked as done",
    );
  });

  it("gives a checkbox a 44-point target", async () => {
    await renderTasks([buildTask()]);

    expect(queryCheckbox("Update my CV")).toHaveStyle({ minWidth: 44, minHeight: 44 });
  });
});

describe("an assigned task", () => {
  const task = buildTask({ source: "assigned", notes: "Bring your results. ".repeat(50).trim() });

  it("opens read-only, with its full notes", async () => {
    await renderTasks([task]);

    await pressButton(/Update my CV/);

    expect(screen.getByText(task.notes)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Save task|Delete task/ })).toBeNull();
  });

  it("changes only done when it is ticked from its detail", async () => {
    await renderTasks([task], `/tasks/${task.id}`);

    await pressButton("Mark as done");

    expect(getServerTasks()).toEqual([{ ...task, done: true, updatedAt: expect.any(String) }]);
  });

  it("shows the removed state after staff delete it", async () => {
    await renderTasks([{ ...task, deleted: true }], `/tasks/${task.id}`);

    expect(screen.getByText("This was removed")).toBeOnTheScreen();
  });
});

describe("Home", () => {
  it("lists the unfinished tasks that are overdue or due within 7 days", async () => {
    await renderTasks(buildTaskPerGroup(), "/");

    expect(listTaskTitles()).toEqual(["Return the form", "Book a meeting"]);
  });

  it("counts the due tasks past the tenth", async () => {
    const dueAt = getOffsetTime({ days: 1 });
    await renderTasks(
      Array.from({ length: 12 }, () => buildTask({ dueAt })),
      "/",
    );

    expect(screen.getByText("2 more tasks due")).toBeOnTheScreen();
  });

  it("restores a ticked task on Undo", async () => {
    await renderTasks(buildTaskPerGroup(), "/");
    await pressCheckbox("Book a meeting");
    expect(queryCheckbox("Book a meeting")).toBeNull();

    await pressButton("Undo");

    expect(queryCheckbox("Book a meeting")).not.toBeChecked();
  });

  it("has no task section for a guest", async () => {
    await renderApp("/");

    expect(screen.queryByText("Your tasks")).toBeNull();
  });

  it("counts the due tasks in the drawer", async () => {
    await renderTasks(buildTaskPerGroup(), "/");

    await pressButton("Open menu");

    expect(screen.getByRole("link", { name: /Tasks/ })).toHaveTextContent(/2 due/);
  });
});
