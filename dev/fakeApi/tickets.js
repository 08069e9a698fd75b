import { uuid } from "expo-modules-core";

import { createEmptyResponse, createErrorResponse, createResponse } from "./responses";

const UPLOAD_SIZE_BYTES = 2048;

export const createState = () => ({ tickets: [], attachments: [] });

const findById = (records, id) => records.find((record) => record.id === id);

const requireOwnTicket = (handleTicket) => (request) => {
  const ticket = findById(request.state.tickets, request.pathParams.id);
  if (!ticket) return createErrorResponse(404, "not_found");
  if (ticket.userId !== request.user.id) return createErrorResponse(403, "ticket_forbidden");
  return handleTicket(ticket, request);
};

const storeMessage = (state, ticket, { id, body, attachmentIds }) => {
  const sentAt = new Date().toISOString();
  const attachments = attachmentIds.map((attachmentId) =>
    findById(state.attachments, attachmentId),
  );
  const message = { id, ticketId: ticket.id, author: "student", body, sentAt, attachments };
  ticket.messages.push(message);
  Object.assign(ticket, { status: "open", lastMessageAt: sentAt });
  return message;
};

export const handlers = {
  "GET /me/tickets": ({ state, user }) =>
    createResponse({
      items: state.tickets
        .filter(({ userId }) => userId === user.id)
        .map(({ messages, ...ticket }) => ticket),
    }),
  "POST /tickets": ({ state, user, body }) => {
    const storedTicket = findById(state.tickets, body.id);
    if (storedTicket) return createResponse(storedTicket);
    const ticket = {
      id: body.id,
      userId: user.id,
      subject: body.subject,
      hasUnreadReply: false,
      createdAt: new Date().toISOString(),
      messages: [],
    };
    storeMessage(state, ticket, body);
    state.tickets.unshift(ticket);
    return createResponse(ticket, 201);
  },
  "GET /tickets/{id}": requireOwnTicket((ticket) => createResponse(ticket)),
  "POST /tickets/{id}/messages": requireOwnTicket((ticket, { state, body }) => {
    const storedMessage = findById(ticket.messages, body.id);
    if (storedMessage) return createResponse(storedMessage);
    return createResponse(storeMessage(state, ticket, body), 201);
  }),
  "POST /tickets/{id}/close": requireOwnTicket((ticket) => {
    ticket.status = "closed";
    return createResponse(ticket);
  }),
  "POST /tickets/{id}/mark-read": requireOwnTicket((ticket) => {
    ticket.hasUnreadReply = false;
    return createEmptyResponse();
  }),
  "POST /attachments": ({ state, body }) => {
    const [{ name }] = body.getAll("file");
    const attachment = { id: uuid.v4(), filename: name, sizeBytes: UPLOAD_SIZE_BYTES };
    state.attachments.push(attachment);
    return createResponse(attachment, 201);
  },
  "GET /attachments/{id}/url": ({ pathParams }) =>
    createResponse({
      url: `https://homerow.college.example/attachments/${pathParams.id}/content?signature=fake`,
    }),
  "DELETE /me": ({ state, user, token }) => {
    state.tickets = state.tickets.filter(({ userId }) => userId !== user.id);
    state.usersByToken.delete(token);
    return createEmptyResponse();
  },
};
