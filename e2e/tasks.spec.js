import { STUDENT_EMAIL } from "./support/api";
import { expect, test } from "./support/fixtures";

test.use({ databaseContents: "seeded" });

test("offline task edits reach the server after a restart", async ({ page, server, openApp }) => {
  const student = await openApp("/tasks", { email: STUDENT_EMAIL });
  const assignedCheckbox = page.getByRole("checkbox", { name: "Book a tutor meeting" });
  await expect(assignedCheckbox).toBeVisible();
  await page.route(`${server.url}/**`, (route) => route.abort());

  await assignedCheckbox.click();
  await page.getByRole("button", { name: "Add task" }).click();
  await page.getByLabel("Title").fill("Buy a USB stick");
  await page.getByRole("button", { name: "Due date" }).click();
  await page.getByLabel("Date and time").fill("2040-07-02T16:30");
  await page.getByRole("button", { name: "Done", exact: true }).click();
  await page.getByRole("button", { name: "Save task" }).click();
  await expect(page).toHaveURL(/\/tasks$/);
  await page.reload();
  await expect(page.getByText("Waiting to sync")).toHaveCount(2);
  await page.unrouteAll();

  await expect(page.getByText("Waiting to sync")).toHaveCount(0);
  expect((await student.get("/me/tasks")).items).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ title: "Book a tutor meeting", source: "assigned", done: true }),
      expect.objectContaining({ title: "Buy a USB stick", dueAt: "2040-07-02T15:30:00+00:00" }),
    ]),
  );
});

test("Undo restores a task that the server has deleted", async ({ page, openApp }) => {
  const student = await openApp("/tasks", { email: STUDENT_EMAIL });
  const listTitles = async () => (await student.get("/me/tasks")).items.map(({ title }) => title);
  await page.getByRole("button", { name: "Revise subnetting" }).click();
  await page.getByRole("button", { name: "Delete task" }).click();
  await expect.poll(listTitles).not.toContain("Revise subnetting");

  await page.getByRole("button", { name: "Undo" }).click();

  await expect.poll(listTitles).toContain("Revise subnetting");
});
