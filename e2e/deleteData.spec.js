import { readdir } from "node:fs/promises";
import path from "node:path";

import { STUDENT_EMAIL } from "./support/api";
import { expect, test } from "./support/fixtures";
import { createTicket } from "./support/tickets";

test("Delete my data signs out and removes the tickets and their files", async ({
  page,
  server,
  staff,
  openApp,
}) => {
  const student = await openApp("/settings", { email: STUDENT_EMAIL });
  const form = new FormData();
  form.append("file", new Blob(["This account is locked."]), "error.txt");
  const attachment = await student.post("/attachments", form);
  await createTicket(student, { attachmentIds: [attachment.id] });
  const attachmentDirectory = path.join(server.uploadDirectory, "attachments");
  expect(await readdir(attachmentDirectory)).toContain(attachment.id);

  await page.getByRole("button", { name: "Delete my data" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete my data" }).click();

  await expect(page.getByText("Your data has been deleted")).toBeVisible();
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await expect(student.get("/me")).rejects.toThrow("401");
  expect((await staff.get("/admin/tickets")).items).toEqual([]);
  expect(await readdir(attachmentDirectory)).not.toContain(attachment.id);
});
