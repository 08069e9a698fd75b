import { screen } from "@testing-library/react-native";

import { buildUser } from "@/tests/factories/content";
import { enterText, pressButton } from "@/tests/support/actions";
import { api, readStorage, renderApp } from "@/tests/support/app";
import {
  attachFile,
  failOperation,
  receiveStaffReply,
  renderWithTicket,
} from "@/tests/support/tickets";

const renderSignedIn = (url) => renderApp(url, { user: buildUser() });

const fillTicketForm = async () => {
  await enterText("Subject", "Laptop loan");
  await enterText("Message", "Can I borrow one?");
};

it.each(["/tickets", "/tickets/new", "/tickets/1"])(
  "asks a guest to sign in at %s",
  async (url) => {
    await renderApp(url);

    expect(screen.getByText("Sign in to see your tickets")).toBeOnTheScreen();
  },
);

it("shows the empty state without tickets", async () => {
  await renderSignedIn("/tickets");

  expect(screen.getByText("No tickets yet")).toBeOnTheScreen();
});

it.each([
  ["open", /Open/],
  ["answered", /Answered/],
  ["closed", /Closed/],
])("lists a ticket with its status: %s", async (status, expectedLabel) => {
  await renderWithTicket({ url: "/tickets", status });

  expect(screen.getByRole("button", { name: /Lab PC sign-in/ })).toHaveTextContent(expectedLabel);
});

it("marks a ticket in the list when a reply arrives", async () => {
  const { ticket } = await renderWithTicket({ url: "/tickets" });

  await receiveStaffReply(ticket);

  expect(screen.getByText("New reply")).toBeOnTheScreen();
});

it("counts unread replies in the drawer", async () => {
  const { ticket } = await renderWithTicket({ url: "/" });
  await receiveStaffReply(ticket);

  await pressButton("Open menu");

  expect(screen.getByRole("link", { name: /Support tickets/ })).toHaveTextContent(/1 reply/);
});

it("opens the thread of a new ticket", async () => {
  await renderSignedIn("/tickets/new");
  await fillTicketForm();

  await pressButton("Send ticket");

  expect(screen.getByRole("heading", { name: "Laptop loan" })).toBeOnTheScreen();
  expect(screen.getByText("Can I borrow one?")).toBeOnTheScreen();
});

it("lists a new ticket after going back", async () => {
  await renderSignedIn("/tickets");
  await pressButton("New ticket");
  await fillTicketForm();
  await pressButton("Send ticket");

  await pressButton("Back");

  expect(screen.getByRole("button", { name: /Laptop loan/ })).toBeOnTheScreen();
});

it("shows an error under each empty field and sends nothing", async () => {
  await renderSignedIn("/tickets/new");

  await pressButton("Send ticket");

  expect(screen.getByText("Add a subject")).toBeOnTheScreen();
  expect(screen.getByText("Write a message")).toBeOnTheScreen();
  expect(api.listRequests("POST /tickets")).toEqual([]);
});

it("sends the subject parameter as the subject", async () => {
  await renderSignedIn("/tickets/new?subject=Link%20my%20record");
  await enterText("Message", "My grades are missing.");

  await pressButton("Send ticket");

  expect(api.state.tickets).toMatchObject([{ subject: "Link my record" }]);
});

it("retries a failed ticket with the same id", async () => {
  await renderSignedIn("/tickets/new");
  await fillTicketForm();
  const restoreApi = failOperation("POST /tickets");
  await pressButton("Send ticket");
  restoreApi();

  await pressButton("Retry sending");

  expect(api.state.tickets).toMatchObject([{ id: api.listRequests("POST /tickets")[0].body.id }]);
});

it("keeps a new ticket's draft after leaving the form", async () => {
  await renderSignedIn("/tickets");
  await pressButton("New ticket");
  await fillTicketForm();
  await pressButton("Back");

  await pressButton("Finish your draft");

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Can I borrow one?");
});

it("writes no part of a ticket, a draft or a file to storage", async () => {
  await renderSignedIn("/tickets/new");
  await fillTicketForm();
  await attachFile({ filename: "receipt.pdf" });
  await pressButton("Send ticket");
  const [ticket] = api.state.tickets;
  await receiveStaffReply(ticket, "Collect it tomorrow");
  await enterText("Reply", "Which room?");

  const storage = await readStorage();

  expect(storage).toContain("Amara Okafor");
  expect(storage).not.toMatch(/Laptop loan|borrow one|receipt\.pdf|Collect it|Which room/);
  expect(storage).not.toContain(ticket.id);
});
