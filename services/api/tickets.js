import { getList, httpClient, requireField } from "./client";

/** @typedef {import("./client").Schemas} Schemas */

const getTicketPath = (id) => `/tickets/${encodeURIComponent(id)}`;

/** @returns {Promise<Schemas["Ticket"][]>} */
export const listTickets = async () => (await getList("/me/tickets")).items;

/** @returns {Promise<Schemas["TicketThread"]>} */
export const getTicket = async (id) =>
  requireField(await httpClient.get(getTicketPath(id)), "messages");

/**
 * @param {Schemas["NewTicket"]} body
 * @returns {Promise<Schemas["TicketThread"]>}
 */
export const createTicket = async (body) =>
  requireField(await httpClient.post("/tickets", body), "messages");

/**
 * @param {Schemas["NewTicketMessage"]} body
 * @returns {Promise<Schemas["TicketMessage"]>}
 */
export const replyToTicket = async (id, body) =>
  requireField(await httpClient.post(`${getTicketPath(id)}/messages`, body), "sentAt");

/** @returns {Promise<Schemas["TicketThread"]>} */
export const closeTicket = async (id) =>
  requireField(await httpClient.post(`${getTicketPath(id)}/close`), "messages");

export const markTicketRead = (id) => httpClient.post(`${getTicketPath(id)}/mark-read`);
