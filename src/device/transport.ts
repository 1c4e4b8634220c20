export interface PinnedTarget {
  /** An `https:` URL. Redirects, proxies and caches are never used. */
  url: string;
  method: "GET" | "POST" | "PUT" | "DELETE";
  headers: Record<string, string>;
  /** The expected SHA-256 of the leaf certificate, as lower-case hexadecimal. */
  certFingerprint: string;
  /** The limit for connecting and for each idle period after that, not for the whole exchange. */
  timeoutMs: number;
}

export interface PinnedRequest extends PinnedTarget {
  body: string | null;
}

export interface UploadFile {
  fieldName: string;
  fileName: string;
  mimeType: string;
  uri: string;
}

/** A `multipart/form-data` request: `fields` first, then `files` in order. */
export interface PinnedUpload extends PinnedTarget {
  fields: Record<string, string>;
  files: UploadFile[];
}

export interface PinnedResponse {
  status: number;
  /** The body as UTF-8 text, after any gzip decoding. */
  body: string;
}

/** Receives the uploaded fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export type TransportErrorCode =
  "unreachable" | "timeout" | "certificateMismatch" | "fileUnreadable";

export class TransportError extends Error {
  constructor(
    readonly code: TransportErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/**
 * HTTPS to a server that is identified by its certificate alone. No request byte is sent to any
 * other certificate. Every HTTP status resolves; a failed exchange rejects with `TransportError`.
 */
export interface HttpsTransport {
  sendRequest(request: PinnedRequest): Promise<PinnedResponse>;
  uploadFiles(upload: PinnedUpload, onProgress: ProgressListener): Promise<PinnedResponse>;
}
