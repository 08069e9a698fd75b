import { createPersonalKey, queryClient } from "@/services/queryClient";

import { PERSISTED_STORES } from "./persistedStores";
import { clearAccountFeedback } from "./sentFeedback";
import { revokePendingTokens, setSession, useSessionStore } from "./session";
import { clearAccountSubmissions, countPendingSubmissions } from "./submissionQueue";
import { clearTaskEdits, countTaskEdits } from "./taskEdits";
import { clearTicketDrafts, countTicketDrafts } from "./ticketDrafts";

const clearAccountData = (userId) => {
  clearAccountSubmissions(userId);
  clearTaskEdits(userId);
  clearTicketDrafts();
  clearAccountFeedback(userId);
};

export const countUnsentWork = (userId) =>
  countPendingSubmissions(userId) + countTaskEdits(userId) + countTicketDrafts();

export const startSession = ({ token, userId }) => {
  const session = useSessionStore.getState();
  const previousUserId = session.userId ?? session.expiredUserId;
  if (previousUserId && previousUserId !== userId) clearAccountData(previousUserId);
  setSession({ token, userId });
};

/** Signs out at once, offline too. The token is revoked when the server can be reached. */
export const signOut = () => {
  const { token, userId, unrevokedTokens } = useSessionStore.getState();
  // Written before the session, whose userId is the only way to find this data after a restart.
  clearAccountData(userId);
  useSessionStore.setState({ unrevokedTokens: [...unrevokedTokens, token] });
  setSession({ token: null, userId: null });
  revokePendingTokens();
};

/** Keeps the deviceId, because a new one would allow a second vote, and the tokens to revoke. */
export const clearPhoneData = async () => {
  setSession({ token: null, userId: null });
  clearTicketDrafts();
  queryClient.resetQueries({ queryKey: createPersonalKey(null) });
  const writeResults = await Promise.all(
    PERSISTED_STORES.filter((store) => store !== useSessionStore).map((store) =>
      store.setState(store.getInitialState(), true),
    ),
  );
  if (writeResults.includes(false)) throw new Error("AsyncStorage refused to reset a store");
};
