import {
  createCipheriv,
  createDecipheriv,
  createSecretKey,
  type KeyObject,
  randomBytes,
} from "node:crypto";
import path from "node:path";

import { readOrCreatePrivateFile } from "../files/privateFiles";
import { RequestError } from "../http/errors";

export const KEY_FILE_NAME = "encryption.key";
const ALGORITHM = "aes-256-gcm";
const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** Reads the key from `dataDirectory`, generating it on first run. */
export async function loadEncryptionKey(dataDirectory: string): Promise<KeyObject> {
  const filePath = path.join(dataDirectory, KEY_FILE_NAME);
  const bytes = await readOrCreatePrivateFile(filePath, () => randomBytes(KEY_BYTE_COUNT));
  if (bytes.length !== KEY_BYTE_COUNT) {
    throw new Error(`${filePath} must hold ${KEY_BYTE_COUNT} bytes, found ${bytes.length}`);
  }
  return createSecretKey(bytes);
}

/** Returns nonce, ciphertext and tag in base64. The result decrypts only for the same `workerId`. */
export function encryptText(key: KeyObject, workerId: string, text: string): string {
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(workerId));
  const parts = [nonce, cipher.update(text, "utf8"), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString("base64");
}

export function decryptText(key: KeyObject, workerId: string, encryptedText: string): string {
  const bytes = Buffer.from(encryptedText, "base64");
  const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, NONCE_BYTE_COUNT))
    .setAAD(Buffer.from(workerId))
    .setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
  const plaintext = decipher.update(bytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT));
  try {
    return Buffer.concat([plaintext, decipher.final()]).toString("utf8");
  } catch {
    // `final` throws only when authentication fails.
    const message = `This number can’t be read with this computer’s ${KEY_FILE_NAME} file. Restore that file from a backup, or enter the number again.`;
    throw new RequestError(409, { code: "decryptionFailed", message });
  }
}
