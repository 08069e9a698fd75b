import { expect, LONG_TITLE, test } from "./fixtures";
import { signInThroughApi, STUDENT_EMAIL, UNLINKED_EMAIL } from "../support/api";
import { suspendRequests } from "../support/page";
import { attachFile, createTicket, fillTicketForm, postReply } from "../support/tickets";

test("ticket list and thread", async ({ page, context, openApp, capture }) => {
  await openApp("/tickets", { email: STUDENT_EMAIL });
  await expect(page.getByText("New reply")).toBeVisible();
  await capture("tickets");

  await page.getByRole("button", { name: "Card access" }).click();
  await expect(page.getByText("This ticket is closed")).toBeVisible();
  await capture("ticket-closed");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "lab PCs" }).click();
  const failRequests = await suspendRequests(page, "**/messages");
  await page.getByRole("textbox", { name: "Reply" }).fill("That worked, thank you!");
  await page.getByRole("button", { name: "Send reply" }).click();
  await expect(page.getByText("Sending…")).toBeVisible();
  await capture("ticket-sending");

  failRequests();
  await context.setOffline(true);
  await expect(page.getByText("Not sent")).toBeVisible();
  await capture("ticket-offline");
});

test("new ticket", async ({ page, openApp, capture }) => {
  await openApp("/tickets", { email: UNLINKED_EMAIL });
  await expect(page.getByText("No tickets yet")).toBeVisible();
  await capture("tickets-empty");

  await page.getByRole("button", { name: "New ticket" }).click();
  await page.getByRole("button", { name: "Send ticket" }).click();
  await attachFile(page, "setup.exe");
  await expect(page.getByText("wasn't attached")).toBeVisible();
  await capture("ticket-new-invalid");

  await fillTicketForm(page);
  await attachFile(page, "repair-receipt.pdf");
  await expect(page.getByText("212 KB")).toBeVisible();
  await capture("ticket-new");

  await page.route("**/attachments", (route) => route.abort());
  await attachFile(page, "broken-screen.png");
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await suspendRequests(page, "**/attachments");
  await attachFile(page, `${LONG_TITLE}.docx`);
  await expect(page.getByText("Uploading…")).toBeVisible();
  await capture("ticket-new-uploads");
});

test("thread with long content", async ({ page, staff, openApp, capture }) => {
  const student = await openApp("/tickets", { email: UNLINKED_EMAIL });
  const ticket = await createTicket(student, { subject: LONG_TITLE, body: "x".repeat(80) });
  await postReply(staff, ticket, LONG_TITLE);
  await expect(page.getByText("New reply")).toBeVisible();
  await capture("tickets-long");

  await page.getByRole("button", { name: LONG_TITLE }).click();
  await page.getByRole("textbox", { name: "Reply" }).fill(LONG_TITLE);
  await attachFile(page, `${LONG_TITLE}.pdf`);
  await expect(page.getByText("212 KB")).toBeVisible();
  await capture("ticket-long");
});

test("unavailable tickets", async ({ page, server, openApp, capture }) => {
  await openApp("/tickets");
  await expect(page.getByText("Sign in to see your tickets")).toBeVisible();
  await capture("tickets-guest");

  const ticket = await createTicket(await signInThroughApi(server, UNLINKED_EMAIL));
  await openApp(`/tickets/${ticket.id}`, { email: STUDENT_EMAIL });
  await expect(page.getByText("Not your ticket")).toBeVisible();
  await capture("ticket-forbidden");

  const failRequests = await suspendRequests(page, `${server.url}/tickets/*`);
  await page.reload();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await capture("ticket-loading");

  failRequests();
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await capture("ticket-failed");
});
