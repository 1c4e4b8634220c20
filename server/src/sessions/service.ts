import dayjs from "dayjs";
import { and, eq, gt, lte, ne } from "drizzle-orm";
import type { FastifyReply, FastifyRequest } from "fastify";

import type { OfficeContext } from "../context";
import type { Database } from "../database/database";
import { RequestError } from "../http/errors";
import { createToken, hashToken } from "../http/tokens";
import { sessions } from "./tables";

const COOKIE_NAME = "utebook_session";
const COOKIE_OPTIONS = { path: "/", httpOnly: true, sameSite: "strict" } as const;
const SESSION_SECONDS = 12 * 60 * 60;

export const PASSWORD_ROUTE_CONFIG = { rateLimit: { max: 10, timeWindow: "1 minute" } };

function getTokenHash(request: FastifyRequest): string {
  return hashToken(request.cookies[COOKIE_NAME] ?? "");
}

export function startSession(
  { database, getCurrentTime }: OfficeContext,
  reply: FastifyReply,
): void {
  const token = createToken();
  const expiresAt = dayjs(getCurrentTime()).add(SESSION_SECONDS, "seconds").toISOString();
  database.delete(sessions).where(lte(sessions.expiresAt, getCurrentTime())).run();
  database
    .insert(sessions)
    .values({ tokenHash: hashToken(token), expiresAt })
    .run();
  reply.setCookie(COOKIE_NAME, token, { ...COOKIE_OPTIONS, maxAge: SESSION_SECONDS });
}

export function endSession({ database }: OfficeContext, reply: FastifyReply): void {
  database
    .delete(sessions)
    .where(eq(sessions.tokenHash, getTokenHash(reply.request)))
    .run();
  reply.clearCookie(COOKIE_NAME, COOKIE_OPTIONS);
}

export function endOtherSessions(database: Database, request: FastifyRequest): void {
  database
    .delete(sessions)
    .where(ne(sessions.tokenHash, getTokenHash(request)))
    .run();
}

export function hasSession(context: OfficeContext, request: FastifyRequest): boolean {
  const isActiveSession = and(
    eq(sessions.tokenHash, getTokenHash(request)),
    gt(sessions.expiresAt, context.getCurrentTime()),
  );
  return context.database.select().from(sessions).where(isActiveSession).get() !== undefined;
}

export function requireSession(context: OfficeContext, request: FastifyRequest): void {
  if (!hasSession(context, request)) {
    throw new RequestError(401, { code: "signedOut", message: "Sign in to continue." });
  }
}
