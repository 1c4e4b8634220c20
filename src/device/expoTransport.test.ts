import { requireNativeModule } from "expo";
import { describe, expect, it, vi } from "vitest";

import { createExpoTransport } from "./expoTransport";
import { TransportError } from "./transport";

vi.mock("expo", () => ({ requireNativeModule: vi.fn() }));

const TARGET = {
  url: "https://127.0.0.1:8743/sync",
  method: "POST",
  headers: { authorization: "Bearer secret" },
  certFingerprint: "a".repeat(64),
  timeoutMs: 10_000,
} as const;
const FORM = {
  fields: { kind: "docket" },
  files: [{ fieldName: "page", fileName: "1.jpg", mimeType: "image/jpeg", uri: "file:///1.jpg" }],
};
const REQUEST = { ...TARGET, body: "{}" };
const UPLOAD = { ...TARGET, ...FORM };

function createFixture() {
  const listeners = new Set<(event: object) => void>();
  const nativeModule = {
    sendRequest: vi.fn().mockResolvedValue({ status: 401, body: "revoked" }),
    uploadFiles: vi.fn().mockResolvedValue({ status: 204, body: "" }),
    addListener: (_eventName: string, listener: (event: object) => void) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  vi.mocked(requireNativeModule).mockReturnValue(nativeModule);
  return { transport: createExpoTransport(), nativeModule, listeners };
}

function createNativeError(code: string) {
  return Object.assign(new Error("native message"), { code });
}

describe("sendRequest", () => {
  it("passes the target and body to the native module", async () => {
    const { transport, nativeModule } = createFixture();

    await transport.sendRequest(REQUEST);

    expect(nativeModule.sendRequest).toHaveBeenCalledWith(TARGET, "{}");
  });

  it("resolves with an error status", async () => {
    const { transport } = createFixture();

    expect(await transport.sendRequest(REQUEST)).toEqual({ status: 401, body: "revoked" });
  });

  it.each([
    ["ERR_UNREACHABLE", "unreachable"],
    ["ERR_TIMEOUT", "timeout"],
    ["ERR_CERTIFICATE_MISMATCH", "certificateMismatch"],
  ] as const)("maps %s to %s", async (nativeCode, expectedCode) => {
    const { transport, nativeModule } = createFixture();
    nativeModule.sendRequest.mockRejectedValue(createNativeError(nativeCode));

    await expect(transport.sendRequest(REQUEST)).rejects.toStrictEqual(
      new TransportError(expectedCode, "native message"),
    );
  });

  it("rethrows an error with an unknown code", async () => {
    const { transport, nativeModule } = createFixture();
    const error = createNativeError("ERR_INVALID_TARGET");
    nativeModule.sendRequest.mockRejectedValue(error);

    await expect(transport.sendRequest(REQUEST)).rejects.toBe(error);
  });
});

describe("uploadFiles", () => {
  it("passes the target, form and upload id to the native module", async () => {
    const { transport, nativeModule } = createFixture();

    await transport.uploadFiles(UPLOAD, vi.fn());

    expect(nativeModule.uploadFiles).toHaveBeenCalledWith(TARGET, FORM, 1);
  });

  it("reports progress only to the upload that it belongs to", async () => {
    const { transport, listeners } = createFixture();
    const progressListeners = [vi.fn(), vi.fn()];

    const uploads = progressListeners.map((listener) => transport.uploadFiles(UPLOAD, listener));
    listeners.forEach((listener) => listener({ uploadId: 2, fraction: 0.5 }));
    await Promise.all(uploads);

    expect(progressListeners.map((listener) => listener.mock.calls)).toEqual([[], [[0.5]]]);
  });

  it("maps ERR_FILE_UNREADABLE to fileUnreadable", async () => {
    const { transport, nativeModule } = createFixture();
    nativeModule.uploadFiles.mockRejectedValue(createNativeError("ERR_FILE_UNREADABLE"));

    await expect(transport.uploadFiles(UPLOAD, vi.fn())).rejects.toStrictEqual(
      new TransportError("fileUnreadable", "native message"),
    );
  });

  it("removes its listener after a failure", async () => {
    const { transport, nativeModule, listeners } = createFixture();
    nativeModule.uploadFiles.mockRejectedValue(createNativeError("ERR_TIMEOUT"));

    await Promise.allSettled([transport.uploadFiles(UPLOAD, vi.fn())]);

    expect(listeners.size).toBe(0);
  });
});
