import { randomBytes } from "node:crypto";

import { STUDENT_EMAIL } from "./support/api";
import { expect, test } from "./support/fixtures";
import { createTicket, postReply, sendTicketWithFile } from "./support/tickets";

test("a staff reply appears in the open thread", async ({ page, openApp, staff }) => {
  const student = await openApp("/tickets", { email: STUDENT_EMAIL });
  await expect(page.getByText("No tickets yet")).toBeVisible();
  const ticket = await createTicket(student);
  await page.getByRole("button", { name: ticket.subject }).click();
  await expect(page.getByText("My account is locked.")).toBeVisible();

  await postReply(staff, ticket, "It's unlocked now.");

  await expect(page.getByText("It's unlocked now.")).toBeInViewport();
});

test("a 10 MB attachment with a non-Latin name downloads unchanged", async ({
  page,
  context,
  openApp,
}) => {
  const content = randomBytes(10 * 1024 * 1024);
  await openApp("/tickets/new", { email: STUDENT_EMAIL });
  await sendTicketWithFile(page, "成績.pdf", content);

  const downloadRequest = context.waitForEvent("request", (request) =>
    request.url().includes("/content"),
  );
  await page.getByRole("link", { name: "成績.pdf" }).click();

  const response = await fetch((await downloadRequest).url());
  expect(content.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});
