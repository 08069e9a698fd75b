import { act } from "@testing-library/react-native";

import { buildUser } from "@/tests/factories/content";
import { buildMessage, buildPickedFile, buildTicket } from "@/tests/factories/tickets";

import { enterText, pressButton } from "./actions";
import { advanceTime, api, renderApp, services } from "./app";

/** Launches the app for a student who has one ticket, at `url` or else at the ticket's thread. */
export const renderWithTicket = async ({ url, ...overrides } = {}) => {
  const user = buildUser();
  const ticket = buildTicket({ userId: user.id, ...overrides });
  api.state.tickets.push(ticket);
  await renderApp(url ?? `/tickets/${ticket.id}`, { user });
  return { user, ticket };
};

export const receiveSocketEvent = async (eventName, payload) => {
  act(() => {
    services.socketService.receiveEvent(eventName, payload);
  });
  await advanceTime();
};

export const storeStaffReply = (ticket, body) => {
  ticket.messages.push(buildMessage({ author: "staff", body }));
  Object.assign(ticket, { status: "answered", hasUnreadReply: true });
};

export const receiveStaffReply = (ticket, body = "It's unlocked now.") => {
  storeStaffReply(ticket, body);
  return receiveSocketEvent("ticket:changed", { ticketId: ticket.id });
};

export const sendReply = async (text) => {
  await enterText("Reply", text);
  await pressButton("Send reply");
};

export const attachFile = (overrides) => {
  services.pickAttachments.mockResolvedValue([buildPickedFile(overrides)]);
  return pressButton(/^Attach files/);
};

/** Makes an operation time out, and returns a function that restores it. */
export const failOperation = (name) =>
  api.intercept(name, () => Promise.reject(new Error("timeout of 15000ms exceeded")));
