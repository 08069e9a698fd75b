import { httpClient } from "./client";

/**
 * Deletes the account's personal data and revokes every token. A concurrent request can therefore
 * get a 401 and end the session before this response arrives.
 */
export const deleteAccountData = () => httpClient.delete("/me", { allowsEndedSession: true });
