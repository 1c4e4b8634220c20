import { describe, expect, it } from "vitest";

import { createToken } from "../../src/http/tokens";
import { buildTestServer, OWNER_PASSWORD } from "../testOffice";
import { createPairedOffice, redeemCode, requestPairingCode } from "../testPhone";
import {
  CONSOLE_ROUTES,
  createUrl,
  findUnexpectedStatuses,
  listRoutes,
  PHONE_ROUTES,
  ROUTES,
} from "./routeTable";

// The only routes that answer without credentials, with their status for a request with no body.
const PUBLIC_PHONE_STATUSES = { "GET /health": 204, "POST /pairing": 400 };
const PUBLIC_CONSOLE_STATUSES = {
  "GET /api/session": 200,
  "POST /api/session": 400,
  "DELETE /api/session": 204,
  "POST /api/setup": 400,
};

const createBearerHeaders = (token) => ({ authorization: `Bearer ${token}` });
const createCookieHeaders = (token) => ({ cookie: `utebook_session=${token}` });

async function createSessionToken(office) {
  const payload = { password: OWNER_PASSWORD };
  return (await office.requestConsole("POST", "/api/session", payload)).cookies[0].value;
}

function findAccessibleRoutes(app, routes, headers, refusalStatusCode) {
  return findUnexpectedStatuses(
    routes,
    (route) => app.inject({ method: route.method, url: createUrl(route), headers }),
    (statusCode) => statusCode === refusalStatusCode,
  );
}

const INVALID_PHONE_CREDENTIALS = [
  { name: "no token", pairingError: "unknownCode", createHeaders: () => ({}) },
  {
    name: "an unknown token",
    pairingError: "unknownCode",
    createHeaders: () => createBearerHeaders(createToken()),
  },
  {
    name: "a revoked token",
    pairingError: "unknownCode",
    async createHeaders({ office, phone }) {
      const [{ id }] = (await office.requestConsole("GET", "/api/phones")).json();
      await office.requestConsole("DELETE", `/api/phones/${id}`);
      return createBearerHeaders(phone.secret);
    },
  },
  {
    name: "an archived worker's token",
    pairingError: "unknownCode",
    async createHeaders({ office, phone, worker }) {
      await office.requestConsole("PATCH", `/api/workers/${worker.id}`, { isArchived: true });
      return createBearerHeaders(phone.secret);
    },
  },
  {
    name: "a used code",
    pairingError: "usedCode",
    async createHeaders({ office, worker }) {
      const code = await requestPairingCode(office, worker.id);
      await redeemCode(office, code);
      return createBearerHeaders(code.pairingSecret);
    },
  },
  {
    name: "an expired code",
    pairingError: "expiredCode",
    async createHeaders({ office, worker }) {
      const code = await requestPairingCode(office, worker.id);
      office.setCurrentTime("2027-01-15T06:10:00.000Z");
      return createBearerHeaders(code.pairingSecret);
    },
  },
  {
    name: "the owner's session token",
    pairingError: "unknownCode",
    async createHeaders({ office }) {
      const token = await createSessionToken(office);
      return { ...createBearerHeaders(token), ...createCookieHeaders(token) };
    },
  },
];

const INVALID_CONSOLE_CREDENTIALS = [
  { name: "no session", createHeaders: () => ({}) },
  {
    name: "a phone's token",
    createHeaders: ({ phone }) => ({
      ...createBearerHeaders(phone.secret),
      ...createCookieHeaders(phone.secret),
    }),
  },
  {
    name: "a signed-out session",
    async createHeaders({ office }) {
      const token = await createSessionToken(office);
      await office.requestConsole("DELETE", "/api/session");
      return createCookieHeaders(token);
    },
  },
  {
    name: "an expired session",
    async createHeaders({ office }) {
      const token = await createSessionToken(office);
      office.setCurrentTime("2027-01-15T18:00:00.000Z");
      return createCookieHeaders(token);
    },
  },
];

it("finds every route of the server in openapi.json", async () => {
  const { phoneApp, consoleApp } = await buildTestServer();
  await Promise.all([phoneApp.ready(), consoleApp.ready()]);

  const servedRoutes = [phoneApp, consoleApp].flatMap((app) => listRoutes(app.swagger()));

  expect(ROUTES.map(({ name }) => name)).toEqual(servedRoutes.map(({ name }) => name));
});

describe.each(INVALID_PHONE_CREDENTIALS)("the phone API with $name", (credential) => {
  it("answers 401 on every route but the public ones", async () => {
    const fixture = await createPairedOffice();
    const headers = await credential.createHeaders(fixture);

    const statuses = await findAccessibleRoutes(
      fixture.office.phoneApp,
      PHONE_ROUTES,
      headers,
      401,
    );

    expect(statuses).toEqual(PUBLIC_PHONE_STATUSES);
  });

  it("pairs no phone", async () => {
    const fixture = await createPairedOffice();

    const response = await fixture.office.phoneApp.inject({
      method: "POST",
      url: "/pairing",
      headers: await credential.createHeaders(fixture),
      payload: { secret: createToken(), deviceName: "iPhone" },
    });

    expect(response.json().code).toBe(credential.pairingError);
  });
});

it("accepts an unused code for nothing but pairing", async () => {
  const { office, worker } = await createPairedOffice();
  const headers = createBearerHeaders((await requestPairingCode(office, worker.id)).pairingSecret);

  const statuses = await findAccessibleRoutes(office.phoneApp, PHONE_ROUTES, headers, 401);

  expect(statuses).toEqual(PUBLIC_PHONE_STATUSES);
});

it("serves no console route on the phones' port", async () => {
  const { office, phone } = await createPairedOffice();
  const headers = createBearerHeaders(phone.secret);

  expect(await findAccessibleRoutes(office.phoneApp, CONSOLE_ROUTES, headers, 404)).toEqual({});
});

describe("the console", () => {
  it("accepts the cookie of a current session", async () => {
    const { office } = await createPairedOffice();
    const headers = createCookieHeaders(await createSessionToken(office));

    const response = await office.consoleApp.inject({ url: "/api/workers", headers });

    expect(response.statusCode).toBe(200);
  });

  it.each(INVALID_CONSOLE_CREDENTIALS)(
    "answers $name with 401 on every route but the public ones",
    async ({ createHeaders }) => {
      const fixture = await createPairedOffice();
      const { consoleApp } = fixture.office;
      const headers = await createHeaders(fixture);

      const statuses = await findAccessibleRoutes(consoleApp, CONSOLE_ROUTES, headers, 401);

      expect(statuses).toEqual(PUBLIC_CONSOLE_STATUSES);
    },
  );

  it.each([
    { host: "example.test" },
    { host: "localhost.example.test", origin: "http://localhost.example.test" },
    { host: "127.0.0.1:8742", origin: "http://example.test" },
    { host: "127.0.0.1:8742", origin: "http://127.0.0.1:8082" },
    { host: "127.0.0.1:8742", origin: "null" },
  ])("answers %j with 403 on every route, even when signed in", async (foreignHeaders) => {
    const { office } = await createPairedOffice();
    const headers = { ...createCookieHeaders(await createSessionToken(office)), ...foreignHeaders };

    expect(await findAccessibleRoutes(office.consoleApp, CONSOLE_ROUTES, headers, 403)).toEqual({});
  });
});
