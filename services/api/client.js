import axios from "axios";

import { REQUEST_TIMEOUT_MS } from "@/config/config";

/** @typedef {import("./schema").components["schemas"]} Schemas */

export class ApiError extends Error {
  constructor({ code, message, status, fieldErrors, retryAfterSeconds }) {
    super(message);
    Object.assign(this, { name: "ApiError", code, status, fieldErrors, retryAfterSeconds });
  }
}

/**
 * Resolves with the response body, and rejects with an ApiError. Extra request options:
 * - isAnonymous: send neither the token nor the device ID.
 * - allowsEndedSession: resolve even if the session has ended since the request was sent.
 */
export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // React Native sends cookies by default, and a load balancer's would identify anonymous feedback.
  withCredentials: false,
});

/** For a response that is the same for every caller, and so stays valid after a sign-out. */
export const PUBLIC_OPTIONS = { allowsEndedSession: true };

/** Returns the request options that send deviceId without the signed-in account's token. */
export const createGuestOptions = (deviceId) => ({
  isAnonymous: true,
  headers: { "X-Device-Id": deviceId },
});

let session = null;

/** @param {{ getCredentials: () => { token, deviceId }, onUnauthorized: () => void }} handlers */
export const setSessionHandlers = (handlers) => {
  session = handlers;
};

const createUnreachableError = (message) => new ApiError({ code: "server_unreachable", message });

const isCurrentToken = (token) => token === session.getCredentials().token;

const addCredentials = (config) => {
  if (config.isAnonymous) return config;
  const { token, deviceId } = session.getCredentials();
  config.headers.set("X-Device-Id", deviceId);
  if (token) config.headers.set("Authorization", `Bearer ${token}`);
  return { ...config, token };
};

const readResponseBody = ({ config, status, data }) => {
  if (config.token && !config.allowsEndedSession && !isCurrentToken(config.token)) {
    throw new ApiError({
      code: "unauthorized",
      message: `The session ended before ${config.url} responded`,
    });
  }
  if (status === 204) return undefined;
  // A captive portal answers 200 with HTML, and axios leaves truncated JSON as a string.
  if (typeof data !== "object" || data === null) {
    throw createUnreachableError(`The response of ${config.url} is not a JSON object`);
  }
  return data;
};

const throwApiError = ({ config, response, message }) => {
  const code = response?.data?.code;
  if (typeof code !== "string" || (response.status >= 500 && code !== "mail_unavailable")) {
    throw createUnreachableError(message);
  }
  if (code === "unauthorized" && config.token && isCurrentToken(config.token)) {
    session.onUnauthorized();
  }
  const retryAfterSeconds = Number(response.headers["retry-after"]) || undefined;
  throw new ApiError({ ...response.data, status: response.status, retryAfterSeconds });
};

// Synchronous, so that a request carries the credentials that were current when it was made.
httpClient.interceptors.request.use(addCredentials, null, { synchronous: true });
httpClient.interceptors.response.use(readResponseBody, throwApiError);

/** Rejects a JSON body that lacks fieldName, which cannot have come from the Homerow server. */
export const requireField = (body, fieldName) => {
  if (body?.[fieldName] === undefined) {
    throw createUnreachableError(`The response has no ${fieldName} field`);
  }
  return body;
};

/** Resolves with a list response: { items, ... }. */
export const getList = async (path, options) =>
  requireField(await httpClient.get(path, options), "items");

/** Resolves with the items of an unpaged public list. */
export const getPublicItems = async (path) => (await getList(path, PUBLIC_OPTIONS)).items;

export const getPublicRecord = async (path, id) =>
  requireField(await httpClient.get(`${path}/${encodeURIComponent(id)}`, PUBLIC_OPTIONS), "id");
