import assert from "node:assert/strict";
import { setImmediate } from "node:timers/promises";

import { TransportError } from "../../src/device/transport";

const MAX_FLUSH_STEP_COUNT = 2_000;

/** Phones use only microtasks, so after one event loop turn each is idle or awaits the network. */
export function waitForPhones() {
  return setImmediate();
}

/** Holds every request and response until a step delivers, drops or repeats it. */
export class SimulatedNetwork {
  /** An exchange has a `response` once the office has handled its request. */
  exchanges = [];

  constructor(private readonly handleRequest) {}

  createTransport(phone) {
    const enqueueRequest = ({ url, method, headers }, content) =>
      new Promise((resolve, reject) => {
        const { pathname, search } = new URL(url);
        const request = { method, url: pathname + search, headers, ...content };
        this.exchanges.push({ phone, request, resolve, reject });
      });
    return {
      sendRequest: (request) => enqueueRequest(request, { payload: request.body ?? undefined }),
      uploadFiles: (upload) =>
        enqueueRequest(upload, {
          fields: upload.fields,
          files: upload.files.map(({ uri }) => Buffer.from(uri.split(",")[1], "base64")),
        }),
    };
  }

  /** Delivers the request or, if the office has already handled it, the response. */
  async advanceExchange(exchange) {
    if (exchange.response) {
      this.removeExchange(exchange);
      exchange.resolve?.(exchange.response);
      await waitForPhones();
    } else {
      await this.deliverRequest(exchange);
    }
  }

  async deliverRequest(exchange) {
    exchange.response ??= await this.handleRequest(exchange.request);
  }

  /** The phone sees a timeout, whether or not the office has handled the request. */
  dropExchange(exchange) {
    this.removeExchange(exchange);
    exchange.reject?.(new TransportError("timeout", "The simulation dropped the exchange"));
  }

  /** Adds a copy that no phone awaits, which can arrive after any number of later requests. */
  repeatRequest({ request }) {
    this.exchanges.push({ request });
  }

  /** Delivers without faults until no exchange matches `isSelected`. */
  async flushExchanges(isSelected = (_exchange) => true) {
    await waitForPhones();
    for (let stepCount = 0; this.exchanges.some(isSelected); stepCount += 1) {
      assert(stepCount < MAX_FLUSH_STEP_COUNT, `Sync is still busy after ${stepCount} deliveries`);
      await this.advanceExchange(this.exchanges.find(isSelected));
    }
  }

  private removeExchange(exchange) {
    this.exchanges = this.exchanges.filter((other) => other !== exchange);
  }
}
