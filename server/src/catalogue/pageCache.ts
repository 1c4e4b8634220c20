import { promisify } from "node:util";
import { constants as zlibConstants, gzip } from "node:zlib";

import { LruMap } from "toad-cache";

import type { CataloguePage } from "./schemas";

// The largest catalogue has about 50 pages, each about 300 KB when compressed.
const MAX_PAGE_COUNT = 64;
// Twice the phones' poll interval, so every connected phone has requested its pages by then.
const IDLE_TIMEOUT_MS = 120_000;

const compressText = promisify(gzip);

/** Recently served pages as gzipped JSON, because every phone requests the same ones. */
export class PageCache {
  private readonly bodies = new LruMap<Promise<Buffer>>(MAX_PAGE_COUNT);
  private readonly idleTimer = setTimeout(() => this.bodies.clear(), IDLE_TIMEOUT_MS).unref();

  /** `key` must identify everything that `buildPage` depends on. */
  getBody(key: string, buildPage: () => CataloguePage): Promise<Buffer> {
    this.idleTimer.refresh();
    let body = this.bodies.get(key);
    if (!body) {
      body = compressText(JSON.stringify(buildPage()), { level: zlibConstants.Z_BEST_SPEED });
      this.bodies.set(key, body);
    }
    return body;
  }
}
