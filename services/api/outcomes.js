import { getList, PUBLIC_OPTIONS } from "./client";

/** @returns {Promise<import("./client").Schemas["OutcomePage"]>} */
export const listOutcomes = (cursor) =>
  getList("/outcomes", { ...PUBLIC_OPTIONS, params: { cursor } });
