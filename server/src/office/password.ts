import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";

import type { OfficeRow } from "./tables";

// One of the parameter sets in OWASP's Password Storage Cheat Sheet. Backups depend on it too.
const SCRYPT_OPTIONS = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

/** The two halves of one scrypt output. Neither can be computed from the other. */
interface DerivedKeys {
  verifier: Buffer;
  backupKey: Buffer;
}

async function deriveKeys(password: string, salt: string): Promise<DerivedKeys> {
  const bytes = await new Promise<Buffer>((resolve, reject) => {
    scrypt(password.normalize(), salt, 2 * KEY_BYTES, SCRYPT_OPTIONS, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
  return { verifier: bytes.subarray(0, KEY_BYTES), backupKey: bytes.subarray(KEY_BYTES) };
}

/** Returns the columns to store whenever the owner's password is set. */
export async function createCredentials(
  password: string,
): Promise<Pick<OfficeRow, "passwordHash" | "backupKey">> {
  const salt = randomBytes(16).toString("hex");
  const { verifier, backupKey } = await deriveKeys(password, salt);
  return {
    passwordHash: `${salt}:${verifier.toString("hex")}`,
    backupKey: backupKey.toString("hex"),
  };
}

export async function verifyPassword(password: string, passwordHash: string): Promise<boolean> {
  const [salt = "", expectedVerifier = ""] = passwordHash.split(":");
  const { verifier } = await deriveKeys(password, salt);
  return timingSafeEqual(verifier, Buffer.from(expectedVerifier, "hex"));
}

export function getPasswordSalt(passwordHash: string): string {
  return passwordHash.slice(0, passwordHash.indexOf(":"));
}

export async function deriveBackupKey(password: string, salt: string): Promise<Buffer> {
  return (await deriveKeys(password, salt)).backupKey;
}
