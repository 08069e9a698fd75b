import { uuid } from "expo-modules-core";

import { createEmptyResponse, createErrorResponse, createResponse } from "./responses";

export const createState = () => ({
  users: [],
  usersByToken: new Map(),
  codesByEmail: new Map(),
  mailLog: [],
});

export const issueToken = (state, user) => {
  const token = uuid.v4();
  state.usersByToken.set(token, user);
  return token;
};

export const handlers = {
  "POST /auth/request-code": ({ state, body: { email } }) => {
    if (!email.endsWith(`@${state.config.emailDomain}`))
      return createErrorResponse(400, "email_domain_not_allowed");
    const code = String(100_000 + Math.floor(Math.random() * 900_000));
    state.codesByEmail.set(email, code);
    state.mailLog.push({ email, code });
    return createEmptyResponse();
  },
  "POST /auth/verify": ({ state, body: { email, code } }) => {
    if (state.codesByEmail.get(email) !== code)
      return createErrorResponse(422, "sign_in_code_incorrect");
    const user = state.users.find((candidate) => candidate.email === email);
    return createResponse({ token: issueToken(state, user), user });
  },
  "POST /auth/sign-out": ({ state, token }) => {
    state.usersByToken.delete(token);
    return createEmptyResponse();
  },
  "GET /me": ({ user }) => createResponse(user),
};
