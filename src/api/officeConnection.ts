import type { DeviceServices } from "../device/services";
import {
  type PinnedRequest,
  type PinnedResponse,
  type ProgressListener,
  TransportError,
} from "../device/transport";
import { type ComputerLocation, findAddress } from "./findAddress";
import type { UploadRequest } from "./officeClient";
import { OfficeError } from "./officeError";
import { requireSuccess } from "./responses";

export const REQUEST_TIMEOUT_MS = 10_000;

export type ConnectionServices = Pick<DeviceServices, "transport" | "clock">;

/** Where the computer is and how to authenticate to it. */
export interface ConnectionTarget {
  getLocation(): ComputerLocation;
  bearerToken: string;
  /** Stores `address` as the first of the location's addresses. */
  saveWorkingAddress?(address: string): Promise<void>;
}

type Exchange = (request: Omit<PinnedRequest, "body">) => Promise<PinnedResponse>;

function isConnectionFailure(error: unknown): error is TransportError {
  return error instanceof TransportError && error.code !== "fileUnreadable";
}

/** Sends authenticated requests to whichever known address presents the pinned certificate. */
export class OfficeConnection {
  private hasFirstAddressFailed = false;

  constructor(
    private readonly services: ConnectionServices,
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
    const { port, certFingerprint } = this.target.getLocation();
    const headers = { authorization: `Bearer ${this.target.bearerToken}` };
    try {
      const response = await this.sendToComputer((address) => {
        const url = `https://${address}:${port}${path}`;
        return exchange({ url, method, headers, certFingerprint, timeoutMs: REQUEST_TIMEOUT_MS });
      });
      requireSuccess(response);
      return response;
    } catch (error) {
      throw isConnectionFailure(error) ? new OfficeError("unreachable", error.message) : error;
    }
  }

  /** Tries the last address that worked, then searches for the rest of one timeout period. */
  private async sendToComputer(
    sendToAddress: (address: string) => Promise<PinnedResponse>,
  ): Promise<PinnedResponse> {
    const { clock, transport } = this.services;
    const location = this.target.getLocation();
    const deadlineMs = Date.parse(clock.getCurrentTime()) + REQUEST_TIMEOUT_MS;
    const [firstAddress] = location.addresses;
    if (firstAddress && !this.hasFirstAddressFailed) {
      try {
        return await sendToAddress(firstAddress);
      } catch (error) {
        if (!isConnectionFailure(error)) {
          throw error;
        }
        this.hasFirstAddressFailed = true;
      }
    }

    const remainingMs = deadlineMs - Date.parse(clock.getCurrentTime());
    if (remainingMs <= 0) {
      throw new OfficeError("unreachable", `No response within ${REQUEST_TIMEOUT_MS} ms`);
    }
    const address = await findAddress(transport, location, remainingMs);
    await this.target.saveWorkingAddress?.(address);
    this.hasFirstAddressFailed = false;
    return sendToAddress(address);
  }
}
