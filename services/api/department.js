import { httpClient, PUBLIC_OPTIONS, requireField } from "./client";

/** @returns {Promise<import("./client").Schemas["Config"]>} */
export const getDepartment = async () =>
  requireField(await httpClient.get("/config", PUBLIC_OPTIONS), "timeZone");
