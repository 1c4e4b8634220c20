import assert from "node:assert/strict";
import { once } from "node:events";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import { Worker } from "node:worker_threads";

import { Semaphore } from "async-mutex";

import type { InferenceRequest, SerializedModels } from "./inferenceWorker";

const WORKER_PATH = fileURLToPath(new URL("./inferenceWorker.ts", import.meta.url));
const TSX_HOOK_PATH = createRequire(import.meta.url).resolve("tsx/cjs");

function startWorker(models: SerializedModels): Worker {
  // A worker does not inherit tsx's ES module hooks, and its CommonJS hook starts much faster.
  const worker = new Worker(`require(${JSON.stringify(WORKER_PATH)})`, {
    eval: true,
    execArgv: ["--require", TSX_HOOK_PATH],
    workerData: models,
  });
  // A worker that has failed answers no more requests, so its error ends the process.
  worker.on("error", (error) => {
    throw error;
  });
  worker.unref();
  return worker;
}

/** Runs the models on worker threads. An idle pool does not keep the process alive. */
export class InferencePool {
  private readonly workers: Worker[];
  private readonly busyWorkers = new Set<Worker>();
  private readonly semaphore: Semaphore;

  constructor(models: SerializedModels, workerCount: number) {
    this.workers = Array.from({ length: workerCount }, () => startWorker(models));
    this.semaphore = new Semaphore(workerCount);
  }

  /** Uses the first idle worker, so that only one worker loads the detection model. */
  runInference(request: InferenceRequest): Promise<Float32Array> {
    return this.semaphore.runExclusive(async () => {
      const worker = this.workers.find((candidate) => !this.busyWorkers.has(candidate));
      assert(worker, "The semaphore admits no more requests than there are workers");
      this.busyWorkers.add(worker);
      worker.ref();
      worker.postMessage(request);
      const [output] = (await once(worker, "message")) as [Float32Array];
      worker.unref();
      this.busyWorkers.delete(worker);
      return output;
    });
  }
}
