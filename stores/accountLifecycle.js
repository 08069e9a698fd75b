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
  useSessionStore.setState({ unrevokedTokens: [...unrevokedTokens, token] });
  setSession({ token: null, userId: null });
  clearAccountData(userId);
  revokePendingTokens();
};
