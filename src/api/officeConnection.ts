import { getEpochMs } from "../device/clock";
import {
  type PinnedRequest,
  type PinnedResponse,
  type PinnedTarget,
  type ProgressListener,
  TransportError,
} from "../device/transport";
import {
  type ComputerLocation,
  findAddress,
  type SearchServices,
  type SocketAddress,
} from "./findAddress";
import type { UploadRequest } from "./officeClient";
import { OfficeError } from "./officeError";
import { requireSuccess } from "./responses";

export const REQUEST_TIMEOUT_MS = 10_000;
// Longer than the poll interval, so a phone that stays connected never searches.
const ADDRESS_TTL_MS = 90_000;

/** Where the computer is and how to authenticate to it. */
interface ConnectionTarget {
  getLocation(): ComputerLocation;
  bearerToken: string;
  /** Stores the port, and the address as the first of the location's addresses. */
  saveWorkingAddress?(socketAddress: SocketAddress): Promise<void>;
}

type Exchange = (request: PinnedTarget) => Promise<PinnedResponse>;

function isConnectionFailure(error: unknown): error is TransportError {
  return error instanceof TransportError && error.code !== "fileUnreadable";
}

/** Sends authenticated requests to whichever address presents the pinned certificate. */
export class OfficeConnection {
  private lastResponse: { socketAddress: SocketAddress; epochMs: number } | null = null;

  constructor(
    private readonly services: SearchServices,
    private readonly target: ConnectionTarget,
  ) {}

  /** Resolves with a 2xx response. Every phone route is idempotent, so a request may be repeated. */
  sendRequest(
    method: PinnedRequest["method"],
    path: string,
    body?: object,
  ): Promise<PinnedResponse> {
    return this.runExchange(method, path, (request) =>
      this.services.transport.sendRequest({
        ...request,
        headers: body
          ? { ...request.headers, "content-type": "application/json" }
          : request.headers,
        body: body ? JSON.stringify(body) : null,
      }),
    );
  }

  async uploadFiles(
    { method, path, ...content }: UploadRequest,
    onProgress: ProgressListener,
  ): Promise<void> {
    await this.runExchange(method, path, (request) =>
      this.services.transport.uploadFiles({ ...request, ...content }, onProgress),
    );
  }

  private async runExchange(
    method: PinnedRequest["method"],
    path: string,
    exchange: Exchange,
  ): Promise<PinnedResponse> {
    const { certFingerprint } = this.target.getLocation();
    const headers = { authorization: `Bearer ${this.target.bearerToken}` };
    const request = { method, headers, certFingerprint, timeoutMs: REQUEST_TIMEOUT_MS };
    const sendToAddress = async (socketAddress: SocketAddress): Promise<PinnedResponse> => {
      const url = `https://${socketAddress.address}:${socketAddress.port}${path}`;
      const response = await exchange({ ...request, url });
      this.lastResponse = { socketAddress, epochMs: getEpochMs(this.services.clock) };
      return response;
    };
    try {
      const response = await this.sendToComputer(sendToAddress);
      requireSuccess(response);
      return response;
    } catch (error) {
      throw isConnectionFailure(error) ? new OfficeError("unreachable", error.message) : error;
    }
  }

  /** Uses an address that answered recently, or else searches for the rest of one timeout period. */
  private async sendToComputer(
    sendToAddress: (socketAddress: SocketAddress) => Promise<PinnedResponse>,
  ): Promise<PinnedResponse> {
    const { clock } = this.services;
    const startMs = getEpochMs(clock);
    if (this.lastResponse && startMs - this.lastResponse.epochMs < ADDRESS_TTL_MS) {
      try {
        return await sendToAddress(this.lastResponse.socketAddress);
      } catch (error) {
        if (!isConnectionFailure(error)) {
          throw error;
        }
        this.lastResponse = null;
      }
    }

    const remainingMs = startMs + REQUEST_TIMEOUT_MS - getEpochMs(clock);
    if (remainingMs <= 0) {
      throw new OfficeError("unreachable", `No response within ${REQUEST_TIMEOUT_MS} ms`);
    }
    const socketAddress = await findAddress(this.services, this.target.getLocation(), remainingMs);
    await this.target.saveWorkingAddress?.(socketAddress);
    return sendToAddress(socketAddress);
  }
}
