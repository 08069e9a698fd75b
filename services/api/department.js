import { httpClient, requireField } from "./client";

/** @returns {Promise<import("./client").Schemas["Config"]>} */
export const getDepartment = async () =>
  requireField(await httpClient.get("/config", { isPublic: true }), "timeZone");
