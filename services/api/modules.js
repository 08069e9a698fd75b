import { getPublicItems } from "./client";

/** @returns {Promise<import("./client").Schemas["Module"][]>} */
export const listModules = () => getPublicItems("/modules");
