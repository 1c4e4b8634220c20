import { randomUUID } from "node:crypto";

import openApiDocument from "../../openapi.json";

/** Returns each operation of an OpenAPI document, named as `GET /sync/pull`. */
export function listRoutes(document) {
  return Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { parameters = [] }]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      parameters,
    })),
  );
}

export const ROUTES = listRoutes(openApiDocument);
export const CONSOLE_ROUTES = ROUTES.filter(({ path }) => path.startsWith("/api/"));
export const PHONE_ROUTES = ROUTES.filter((route) => !CONSOLE_ROUTES.includes(route));

/** Fills in the required parameters from `values`. One that it lacks becomes a random id. */
export function createUrl({ path, parameters }, values = {}) {
  const getValue = (name) => values[name] ?? randomUUID();
  const query = parameters
    .filter((parameter) => parameter.in === "query" && parameter.required)
    .map(({ name }) => [name, getValue(name)]);
  return `${path.replace(/{(\w+)}/g, (_, name) => getValue(name))}?${new URLSearchParams(query)}`;
}

/** Requests every route, and returns the status of each for which `isExpected` is false, by route name. */
export async function findUnexpectedStatuses(routes, sendRequest, isExpected) {
  const statusCodes = {};
  for (const route of routes) {
    const { statusCode } = await sendRequest(route);
    if (!isExpected(statusCode)) {
      statusCodes[route.name] = statusCode;
    }
  }
  return statusCodes;
}
