import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";

// One of the parameter sets in OWASP's Password Storage Cheat Sheet.
const SCRYPT_OPTIONS = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

function deriveKey(password: string, salt: string): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(password.normalize(), salt, KEY_BYTES, SCRYPT_OPTIONS, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString("hex");
  const key = await deriveKey(password, salt);
  return `${salt}:${key.toString("hex")}`;
}

export async function verifyPassword(password: string, passwordHash: string): Promise<boolean> {
  const [salt = "", expectedKey = ""] = passwordHash.split(":");
  return timingSafeEqual(await deriveKey(password, salt), Buffer.from(expectedKey, "hex"));
}
