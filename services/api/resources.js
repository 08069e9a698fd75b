import { getPublicItems } from "./client";

/** @returns {Promise<import("./client").Schemas["Resource"][]>} */
export const listResources = () => getPublicItems("/resources");
