import { randomUUID } from "node:crypto";

export const STAFF_EMAIL = "t.nowak@college.example";
export const STUDENT_EMAIL = "a.okafor@college.example";
export const UNLINKED_EMAIL = "new.starter@college.example";

export const getOffsetTime = ({ days = 0, hours = 0, minutes = 0 }) =>
  new Date(Date.now() + ((days * 24 + hours) * 60 + minutes) * 60_000).toISOString();

/** Returns the code in the latest mail to email. */
export const readSignInCode = (server, email) =>
  server.mail.findLast((message) => message.to.text === email).text.match(/\d{6}/)[0];

/** Returns get, post, put and delete functions that resolve with the body, or reject on an error status. */
export const createApiClient = (server, token) => {
  const headers = {
    "X-Device-Id": randomUUID(),
    ...(token && { Authorization: `Bearer ${token}` }),
  };
  const createMethod = (method) => async (path, body) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(server.url + path, {
      method,
      headers: { ...headers, ...(isJson && { "Content-Type": "application/json" }) },
      body: isJson ? JSON.stringify(body) : body,
    });
    if (!response.ok)
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    return response.status !== 204 && response.headers.get("Content-Type") === "application/json"
      ? response.json()
      : response.text();
  };
  return {
    get: createMethod("GET"),
    post: createMethod("POST"),
    put: createMethod("PUT"),
    delete: createMethod("DELETE"),
  };
};

/** Signs in through the API, and returns a client with the session's `token` and `user`. */
export const signInThroughApi = async (server, email) => {
  const guest = createApiClient(server);
  await guest.post("/auth/request-code", { email });
  const session = await guest.post("/auth/verify", { email, code: readSignInCode(server, email) });
  return { ...session, ...createApiClient(server, session.token) };
};
