import { randomUUID } from "node:crypto";

export const createTicket = (client, overrides) =>
  client.post("/tickets", {
    id: randomUUID(),
    subject: "Lab PC sign-in",
    body: "My account is locked.",
    ...overrides,
  });

export const postReply = (client, ticket, body = "It's unlocked now.") =>
  client.post(`/tickets/${ticket.id}/messages`, { id: randomUUID(), body });

export const fillTicketForm = async (page) => {
  await page.getByRole("textbox", { name: "Subject" }).fill("Laptop loan");
  await page.getByRole("textbox", { name: "Message" }).fill("Can I borrow one for two weeks?");
};

/** Picks a file in the preview's file chooser. */
export const attachFile = async (page, name, buffer = Buffer.alloc(217_088)) => {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Attach files" }).click();
  await (await fileChooser).setFiles({ name, mimeType: "application/octet-stream", buffer });
};

/** Sends the new-ticket form with one file, and waits for the thread. */
export const sendTicketWithFile = async (page, name, buffer) => {
  await fillTicketForm(page);
  await attachFile(page, name, buffer);
  await page.getByText(/^[\d.]+ [KM]?B$/).waitFor();
  await page.getByRole("button", { name: "Send ticket" }).click();
  await page.getByRole("link", { name }).waitFor();
};
