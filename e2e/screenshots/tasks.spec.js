import { expect, LONG_TITLE, test } from "./fixtures";
import { getOffsetTime, STUDENT_EMAIL, UNLINKED_EMAIL } from "../support/api";
import { pressButton, suspendRequests } from "../support/page";

test("tasks: list, details and forms", async ({ page, openApp, capture }) => {
  await openApp("/tasks", { email: STUDENT_EMAIL });
  await expect(page.getByRole("heading", { name: "Overdue" })).toBeVisible();
  await capture("tasks");
  await pressButton(page, "Return the signed lab form");
  await capture("task-assigned");
  await pressButton(page, "Back");
  await pressButton(page, "Update my CV");
  await capture("task-edit");
  await pressButton(page, "Back");
  await pressButton(page, "Add task");
  await pressButton(page, "Save task");
  await capture("task-new-invalid");
  await pressButton(page, "Due date");
  await capture("task-due-date");
  await pressButton(page, "Done");
  await pressButton(page, "Back");
  await capture("task-discard");
  await pressButton(page, "Discard");
  await page.getByRole("checkbox", { name: "Renew library books" }).hover();
  await page.mouse.wheel(0, 5000);
  await capture("tasks-done");
  await pressButton(page, "Hide done tasks");
  await capture("tasks-done-hidden");
  await pressButton(page, "Back");
  await page.getByRole("checkbox", { name: "Update my CV" }).hover();
  await page.mouse.wheel(0, 5000);
  await capture("tasks-on-home");
});

test("tasks: long, waiting and rejected", async ({ page, context, staff, openApp, capture }) => {
  await staff.post("/admin/tasks", {
    title: LONG_TITLE,
    notes: `${LONG_TITLE}\n\n${LONG_TITLE}`,
    dueAt: getOffsetTime({ days: -9 }),
    programmeYear: 1,
  });
  await openApp("/tasks", { email: STUDENT_EMAIL });
  await expect(page.getByRole("checkbox", { name: LONG_TITLE })).toBeVisible();
  await capture("tasks-long");
  await pressButton(page, LONG_TITLE);
  await capture("task-assigned-long");
  await pressButton(page, "Back");
  await context.setOffline(true);
  await page.getByRole("checkbox", { name: "Renew library books" }).click();
  await page.getByRole("button", { name: "Retry" }).hover();
  await capture("tasks-waiting");
  await page.route("**/me/tasks/*", (route) =>
    route.fulfill({ status: 403, json: { code: "task_forbidden", message: "Forbidden" } }),
  );
  await context.setOffline(false);
  await page.getByRole("button", { name: "Discard" }).hover();
  await capture("tasks-rejected");
});

test("tasks: guest, loading, failed and empty", async ({ page, openApp, capture }) => {
  await openApp("/tasks");
  await expect(page.getByText("Sign in to see your tasks")).toBeVisible();
  await capture("tasks-guest");
  const failRequests = await suspendRequests(page, /\/me\/tasks/);
  await openApp("/tasks", { email: UNLINKED_EMAIL });
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await capture("tasks-loading");
  failRequests();
  await expect(page.getByRole("heading", { name: "Can't reach the server" })).toBeVisible();
  await capture("tasks-failed");
  await pressButton(page, "Add task");
  await page.getByLabel("Title").fill("Buy a USB stick");
  await pressButton(page, "Save task");
  await capture("tasks-never-loaded");
  await page.unrouteAll();
  await pressButton(page, "Buy a USB stick");
  await pressButton(page, "Delete task");
  await expect(page.getByText("No tasks yet")).toBeVisible();
  await capture("tasks-empty");
});
