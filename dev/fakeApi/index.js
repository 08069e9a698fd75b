import { AxiosError } from "axios";

import * as accounts from "./accounts";
import * as attendance from "./attendance";
import * as content from "./content";
import { findOperation, findRequestViolation, findResponseViolation } from "./contract";
import * as directory from "./directory";
import * as notifications from "./notifications";
import { createErrorResponse } from "./responses";
import * as studies from "./studies";
import * as tasks from "./tasks";
import * as tickets from "./tickets";
import * as voice from "./voice";

const FEATURES = [
  accounts,
  attendance,
  content,
  directory,
  notifications,
  studies,
  tasks,
  tickets,
  voice,
];
const HANDLERS = Object.assign({}, ...FEATURES.map((feature) => feature.handlers));

const isAuthorized = ({ security }, { token, user }) => {
  const allowsGuest = security?.some((requirement) => !requirement.bearerToken);
  return !security || Boolean(user) || (allowsGuest && !token);
};

/**
 * An in-memory stand-in for the server, as an axios adapter. A request that openapi.json forbids
 * gets a 422, and a response that it forbids is added to `violations`.
 */
export const createFakeApi = () => {
  const state = Object.assign({}, ...FEATURES.map((feature) => feature.createState()));
  const requests = [];
  const violations = [];
  const interceptors = new Map();

  const handleRequest = (operation, request) => {
    if (!isAuthorized(operation, request)) return createErrorResponse(401, "unauthorized");
    const requestViolation = findRequestViolation(operation, request);
    if (requestViolation) return createErrorResponse(422, "validation_failed", requestViolation);
    const response = JSON.parse(JSON.stringify(HANDLERS[request.name]({ ...request, state })));
    const responseViolation = findResponseViolation(operation, response);
    if (responseViolation) violations.push(`${request.name}: ${responseViolation}`);
    return response;
  };

  const adapter = async (config) => {
    const { name, operation, pathParams } = findOperation(config.method, config.url);
    const token = config.headers.get("Authorization")?.replace("Bearer ", "");
    const request = {
      name,
      pathParams,
      query: config.params ?? {},
      headers: config.headers,
      body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
      deviceId: config.headers.get("X-Device-Id"),
      token,
      user: state.usersByToken.get(token),
    };
    requests.push(request);

    const getResponse = () => handleRequest(operation, request);
    const interceptor = interceptors.get(name) ?? interceptors.get("*") ?? getResponse;
    const response = { config, headers: {}, ...(await interceptor(getResponse, config)) };
    if (response.status < 400) return response;
    throw new AxiosError(`Status ${response.status}`, undefined, config, undefined, response);
  };

  return {
    state,
    violations,
    adapter,
    /** Returns the requests for an operation name such as "POST /attendance". */
    listRequests: (name) => requests.filter((request) => request.name === name),
    /**
     * Answers an operation, or "*" for all, with interceptor(getResponse, config), which returns a
     * response or throws. Returns a function that removes the interceptor.
     */
    intercept: (name, interceptor) => {
      interceptors.set(name, interceptor);
      return () => interceptors.delete(name);
    },
  };
};
