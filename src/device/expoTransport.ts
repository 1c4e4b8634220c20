import { requireNativeModule } from "expo";

import {
  TransportError,
  type HttpsTransport,
  type PinnedRequest,
  type PinnedResponse,
  type PinnedTarget,
  type PinnedUpload,
  type ProgressListener,
  type TransportErrorCode,
} from "./transport";

type NativeForm = Pick<PinnedUpload, "fields" | "files">;

/** What modules/pinned-https defines in Swift and Kotlin. */
interface PinnedHttpsModule {
  sendRequest(target: PinnedTarget, body: string | null): Promise<PinnedResponse>;
  uploadFiles(target: PinnedTarget, form: NativeForm, uploadId: number): Promise<PinnedResponse>;
  addListener(
    eventName: "onUploadProgress",
    listener: (event: { uploadId: number; fraction: number }) => void,
  ): { remove(): void };
}

const ERROR_CODES_BY_NATIVE_CODE: ReadonlyMap<unknown, TransportErrorCode> = new Map([
  ["ERR_UNREACHABLE", "unreachable"],
  ["ERR_TIMEOUT", "timeout"],
  ["ERR_CERTIFICATE_MISMATCH", "certificateMismatch"],
  ["ERR_FILE_UNREADABLE", "fileUnreadable"],
]);

/** Returns any other error unchanged, so that an invalid argument never looks like being offline. */
function mapNativeError(error: unknown): unknown {
  if (!(error instanceof Error && "code" in error)) {
    return error;
  }
  const code = ERROR_CODES_BY_NATIVE_CODE.get(error.code);
  return code ? new TransportError(code, error.message) : error;
}

export function createExpoTransport(): HttpsTransport {
  const nativeModule = requireNativeModule<PinnedHttpsModule>("PinnedHttps");
  let nextUploadId = 1;

  async function sendRequest({ body, ...target }: PinnedRequest): Promise<PinnedResponse> {
    try {
      return await nativeModule.sendRequest(target, body);
    } catch (error) {
      throw mapNativeError(error);
    }
  }

  async function uploadFiles(
    { fields, files, ...target }: PinnedUpload,
    onProgress: ProgressListener,
  ): Promise<PinnedResponse> {
    const uploadId = nextUploadId++;
    const subscription = nativeModule.addListener("onUploadProgress", (event) => {
      if (event.uploadId === uploadId) {
        onProgress(event.fraction);
      }
    });
    try {
      return await nativeModule.uploadFiles(target, { fields, files }, uploadId);
    } catch (error) {
      throw mapNativeError(error);
    } finally {
      subscription.remove();
    }
  }

  return { sendRequest, uploadFiles };
}
