import { expect, it } from "vitest";

import { createTemporaryDirectory } from "../../test/testOffice";
import { decryptText, encryptText, loadEncryptionKey } from "./encryption";

it("decrypts with the key that a later start loads", async () => {
  const dataDirectory = createTemporaryDirectory();
  const encryptedText = encryptText(await loadEncryptionKey(dataDirectory), "sam", "00123456");

  const text = decryptText(await loadEncryptionKey(dataDirectory), "sam", encryptedText);

  expect(text).toBe("00123456");
});

it("encrypts equal numbers differently", async () => {
  const key = await loadEncryptionKey(createTemporaryDirectory());

  expect(encryptText(key, "sam", "00123456")).not.toBe(encryptText(key, "sam", "00123456"));
});

it("names the key file when the key is another computer's", async () => {
  const key = await loadEncryptionKey(createTemporaryDirectory());
  const otherKey = await loadEncryptionKey(createTemporaryDirectory());

  expect(() => decryptText(otherKey, "sam", encryptText(key, "sam", "00123456"))).toThrow(
    "encryption.key",
  );
});

it("refuses a value that was encrypted for another worker", async () => {
  const key = await loadEncryptionKey(createTemporaryDirectory());

  expect(() => decryptText(key, "jo", encryptText(key, "sam", "00123456"))).toThrow(
    "can’t be read",
  );
});
