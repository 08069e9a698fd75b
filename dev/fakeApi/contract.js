import Ajv from "ajv/dist/2020";
import addFormats from "ajv-formats";

import openApiDocument from "@/server/openapi.json";

const ajv = addFormats(new Ajv({ strict: false, validateSchema: false }));
ajv.addSchema({ components: openApiDocument.components }, "api");

/** Returns a description of how value violates the JSON schema of content, or null. */
const findViolation = (content, value) => {
  const schema = content?.["application/json"]?.schema;
  if (!schema) return null;
  const validate = ajv.getSchema(`api${schema.$ref}`);
  return validate(value) ? null : ajv.errorsText(validate.errors);
};

/** Returns the OpenAPI operation of a request, its "METHOD /path/{id}" name and its path parameters. */
export const findOperation = (method, url) => {
  for (const [path, operations] of Object.entries(openApiDocument.paths)) {
    const match = url.match(`^${path.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`);
    if (match && operations[method]) {
      return {
        name: `${method.toUpperCase()} ${path}`,
        operation: operations[method],
        pathParams: { ...match.groups },
      };
    }
  }
  throw new Error(`openapi.json has no operation for ${method} ${url}`);
};

export const findRequestViolation = (
  { parameters = [], requestBody },
  { query, headers, body },
) => {
  const unknownName = Object.keys(query).find(
    (name) => !parameters.some((parameter) => parameter.name === name),
  );
  if (unknownName) return `Unknown query parameter ${unknownName}`;
  const missingHeader = parameters.find(
    ({ name, required, in: location }) => location === "header" && required && !headers.get(name),
  );
  if (missingHeader) return `Missing header ${missingHeader.name}`;
  return findViolation(requestBody?.content, body);
};

export const findResponseViolation = ({ responses }, { status, data }) => {
  const response = responses[status];
  if (!response) return `Undocumented status ${status}`;
  const sharedResponse = openApiDocument.components.responses[response.$ref?.split("/").at(-1)];
  return findViolation((sharedResponse ?? response).content, data);
};
