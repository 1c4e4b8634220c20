import type { FastifyRequest } from "fastify";

import type { Database } from "../database/database";
import type { OfficeApp } from "../http/configureApp";
import { RequestError } from "../http/errors";
import { findActivePhone } from "./service";
import type { PhoneRow } from "./tables";

const PHONE_DECORATOR = "phone";

export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer (.+)$/.exec(request.headers.authorization ?? "")?.[1] ?? "";
}

/** Makes every route of `app` require a paired phone. The check runs before the body is read. */
export function requirePairedPhone(app: OfficeApp, database: Database): void {
  app.decorateRequest(PHONE_DECORATOR, null);
  app.addHook("onRequest", async (request) => {
    const phone = findActivePhone(database, getBearerToken(request));
    if (!phone) {
      const message = "This phone is not paired with the office computer.";
      throw new RequestError(401, { code: "unauthorized", message });
    }
    request.setDecorator(PHONE_DECORATOR, phone);
  });
}

export function getAuthenticatedPhone(request: FastifyRequest): PhoneRow {
  return request.getDecorator<PhoneRow>(PHONE_DECORATOR);
}
