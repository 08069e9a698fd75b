import { httpClient, requireField } from "./client";

/** @typedef {import("./client").Schemas} Schemas */

/** @param {Schemas["CodeRequest"]} body */
export const requestSignInCode = (body) => httpClient.post("/auth/request-code", body);

/**
 * @param {Schemas["CodeVerification"]} body
 * @returns {Promise<Schemas["Session"]>}
 */
export const verifySignInCode = async (body) =>
  requireField(await httpClient.post("/auth/verify", body), "token");

/** Revokes a token that the session no longer holds. */
export const revokeToken = (token) =>
  httpClient.post("/auth/sign-out", undefined, {
    isAnonymous: true,
    headers: { Authorization: `Bearer ${token}` },
  });

/** @returns {Promise<Schemas["User"]>} */
export const getAccount = async () => requireField(await httpClient.get("/me"), "id");
