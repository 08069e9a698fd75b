import { uuid } from "expo-modules-core";

import { revokeToken } from "@/services/api/accounts";
import { setSessionHandlers } from "@/services/api/client";
import { removeOtherAccountQueries } from "@/services/queryClient";
import { getErrorMessage } from "@/utils/errorMessages";
import { isString, isStringOrNull } from "@/utils/validators";

import { createPersistedStore } from "./createPersistedStore";
import { showToast } from "./toast";

export const useSessionStore = createPersistedStore({
  name: "session",
  version: 1,
  initialState: {
    deviceId: null,
    token: null,
    userId: null,
    // The account that a 401 signed out. Its unsent work is kept until another account signs in.
    expiredUserId: null,
    // Tokens of sign-outs that have not reached the server yet.
    unrevokedTokens: [],
  },
  isValidState: ({ deviceId, token, userId, expiredUserId, unrevokedTokens }) =>
    [deviceId, token, userId, expiredUserId].every(isStringOrNull) &&
    (token === null) === (userId === null) &&
    unrevokedTokens.every(isString),
});

export const ensureDeviceId = async () => {
  if (!useSessionStore.getState().deviceId) await useSessionStore.setState({ deviceId: uuid.v4() });
};

export const setSession = async ({ token, userId, expiredUserId = null }) => {
  const replacesValidToken = useSessionStore.getState().token !== null && !expiredUserId;
  const write = useSessionStore.setState({ token, userId, expiredUserId });
  removeOtherAccountQueries(userId);
  // Full storage would otherwise sign the previous account in again at the next launch.
  if (!(await write) && replacesValidToken) useSessionStore.persist.clearStorage();
};

export const revokePendingTokens = async () => {
  for (const token of useSessionStore.getState().unrevokedTokens) {
    try {
      await revokeToken(token);
    } catch (error) {
      if (error.code !== "unauthorized") return;
    }
    useSessionStore.setState(({ unrevokedTokens }) => ({
      unrevokedTokens: unrevokedTokens.filter((other) => other !== token),
    }));
  }
};

const expireSession = () => {
  setSession({ token: null, userId: null, expiredUserId: useSessionStore.getState().userId });
  showToast(getErrorMessage({ code: "unauthorized" }));
};

setSessionHandlers({ getCredentials: useSessionStore.getState, onUnauthorized: expireSession });
