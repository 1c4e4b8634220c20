import { createHash, randomBytes } from "node:crypto";

/** Returns 256 random bits as hexadecimal. */
export function createToken(): string {
  return randomBytes(32).toString("hex");
}

/** Tokens are random, so an unsalted hash is enough to keep them out of the database. */
export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}
