import { getPublicItems, getPublicRecord } from "./client";

/** @returns {Promise<import("./client").Schemas["Event"][]>} */
export const listEvents = () => getPublicItems("/events");

/** @returns {Promise<import("./client").Schemas["Event"]>} */
export const getEvent = (id) => getPublicRecord("/events", id);
