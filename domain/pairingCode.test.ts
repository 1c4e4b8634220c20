import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { formatPairingCode, parsePairingCode } from "./pairingCode";

const CODE = {
  computerId: "0b0f6f0a-6a53-4f0e-9d6b-1c1f1f4a0002",
  computerName: "Front office iMac",
  addresses: ["127.0.0.1", "127.0.0.2"],
  port: 8743,
  certFingerprint: "f".repeat(64),
  workerId: "0b0f6f0a-6a53-4f0e-9d6b-1c1f1f4a0001",
  workerName: "Sam Carter",
  pairingSecret: "a".repeat(64),
};
const CODE_TEXT = formatPairingCode(CODE);

describe("parsePairingCode", () => {
  it("reads back a formatted code with any names", () => {
    const nameArbitrary = fc.string({ unit: "grapheme" });
    const property = fc.property(nameArbitrary, nameArbitrary, (computerName, workerName) => {
      const code = { ...CODE, computerName, workerName };
      expect(parsePairingCode(formatPairingCode(code))).toEqual({ code });
    });

    fc.assert(property, { seed: 1 });
  });

  it("accepts no truncated code", () => {
    const results = [...CODE_TEXT].map((_, length) => parsePairingCode(CODE_TEXT.slice(0, length)));

    expect(results.filter((result) => "code" in result)).toEqual([]);
  });

  it("ignores line breaks from a messaging app", () => {
    expect(parsePairingCode(` ${CODE_TEXT.replace(/.{60}/g, "$&\r\n")} `)).toEqual({ code: CODE });
  });

  it.each([
    ["foreignCode", "https://example.test"],
    ["unsupportedVersion", CODE_TEXT.replace("v=1", "v=2")],
    ["malformedCode", formatPairingCode({ ...CODE, addresses: ["example.test"] })],
  ])("reports %s", (expectedError, text) => {
    expect(parsePairingCode(text)).toEqual({ error: expectedError });
  });
});
