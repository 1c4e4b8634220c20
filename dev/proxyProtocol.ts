import type {
  PinnedRequest,
  PinnedResponse,
  PinnedUpload,
  TransportErrorCode,
} from "../src/device/transport";

export const PROXY_PATH_PREFIX = "/preview-proxy/";

export interface ConsoleLogin {
  url: string;
  password: string;
}

/** What the preview can ask its proxy to do. Each is a POST to the prefix followed by the name. */
export interface ProxyOperations {
  sendRequest: (request: PinnedRequest) => Promise<PinnedResponse>;
  uploadFiles: (upload: PinnedUpload) => Promise<PinnedResponse>;
  getPairingCode: () => Promise<string>;
  getConsoleLogin: () => Promise<ConsoleLogin>;
}

export type ProxyResponse<TResult = unknown> =
  { result: TResult } | { error: { code: TransportErrorCode; message: string } };
