import { Mutex } from "async-mutex";

import type { OfficeContext } from "../context";
import type { StopBackgroundWork } from "../feature";

interface QueueOptions<TItem> {
  /** Emitted when an item is added. */
  eventName: "captureSent" | "importQueued";
  findNextItem: () => TItem | undefined;
  processItem: (item: TItem) => Promise<void>;
  /** Makes a running `processItem` return early. */
  cancelProcessing: () => void;
}

/** Processes stored items one at a time, starting with those that an earlier run left. */
export function startQueue<TItem>(
  { events, logger }: OfficeContext,
  { eventName, findNextItem, processItem, cancelProcessing }: QueueOptions<TItem>,
): StopBackgroundWork {
  const mutex = new Mutex();
  let isStopped = false;

  async function drainQueue(): Promise<void> {
    while (!isStopped) {
      const item = findNextItem();
      if (item === undefined) {
        return;
      }
      await processItem(item);
    }
  }

  function requestDrain(): void {
    mutex.runExclusive(drainQueue).catch((error: unknown) => logger.error(error));
  }

  events.on(eventName, requestDrain);
  requestDrain();
  return async () => {
    events.off(eventName, requestDrain);
    isStopped = true;
    cancelProcessing();
    await mutex.waitForUnlock();
  };
}
