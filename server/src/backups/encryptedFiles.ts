import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";
import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { buffer } from "node:stream/consumers";

const ALGORITHM = "aes-256-gcm";
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

type Chunks = AsyncIterable<Buffer> | Iterable<Buffer>;

/** An encrypted file is missing or unreadable, or it failed authentication. */
export class DamagedFileError extends Error {}

/** Yields the nonce, the ciphertext and the tag. */
export async function* encryptChunks(key: Buffer, chunks: Chunks): AsyncGenerator<Buffer> {
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, key, nonce);
  yield nonce;
  for await (const chunk of chunks) {
    yield cipher.update(chunk);
  }
  yield Buffer.concat([cipher.final(), cipher.getAuthTag()]);
}

/** Opens `filePath` only when iterated, so that the consumer receives any error. */
export async function* readChunks(filePath: string): AsyncGenerator<Buffer> {
  yield* createReadStream(filePath);
}

/** Yields the plaintext, which is authentic only if the iteration ends without an error. */
export async function* decryptFile(key: Buffer, filePath: string): AsyncGenerator<Buffer> {
  try {
    const tagOffset = (await stat(filePath)).size - TAG_BYTE_COUNT;
    const nonce = await buffer(createReadStream(filePath, { end: NONCE_BYTE_COUNT - 1 }));
    const tag = await buffer(createReadStream(filePath, { start: tagOffset }));
    const decipher = createDecipheriv(ALGORITHM, key, nonce).setAuthTag(tag);
    if (tagOffset > NONCE_BYTE_COUNT) {
      const range = { start: NONCE_BYTE_COUNT, end: tagOffset - 1 };
      for await (const chunk of createReadStream(filePath, range)) {
        yield decipher.update(chunk);
      }
    }
    yield decipher.final();
  } catch (error) {
    throw new DamagedFileError(`${filePath} cannot be decrypted`, { cause: error });
  }
}
