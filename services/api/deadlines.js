import { getPublicItems, getPublicRecord } from "./client";

/** @returns {Promise<import("./client").Schemas["Deadline"][]>} */
export const listDeadlines = () => getPublicItems("/deadlines");

/** @returns {Promise<import("./client").Schemas["Deadline"]>} */
export const getDeadline = (id) => getPublicRecord("/deadlines", id);
