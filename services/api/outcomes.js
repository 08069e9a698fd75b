import { getList } from "./client";

/** @returns {Promise<import("./client").Schemas["OutcomePage"]>} */
export const listOutcomes = (cursor) =>
  getList("/outcomes", { params: { cursor }, isPublic: true });
