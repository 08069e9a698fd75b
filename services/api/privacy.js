import { httpClient } from "./client";

/**
 * Deletes the account's personal data and revokes every token. A concurrent request can therefore
 * get a 401 and end the session first, so isPublic keeps this response from being discarded.
 */
export const deleteAccountData = () => httpClient.delete("/me", { isPublic: true });
