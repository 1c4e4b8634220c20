import type { FastifyRequest } from "fastify";

import { LOOPBACK_ADDRESS } from "../config";
import { RequestError } from "../http/errors";

const LOCAL_HOSTNAMES = [LOOPBACK_ADDRESS, "localhost"];

/** Refuses a foreign `Host` (DNS rebinding) and a foreign `Origin` (cross-site request forgery). */
export function requireLocalOrigin(request: FastifyRequest): void {
  const { origin } = request.headers;
  const isOriginAllowed = origin === undefined || origin === `http://${request.host}`;
  if (!LOCAL_HOSTNAMES.includes(request.hostname) || !isOriginAllowed) {
    const message = "Open Utebook Office at its own address, on the office computer.";
    throw new RequestError(403, { code: "foreignOrigin", message });
  }
}
