import { type ChildProcess, fork } from "node:child_process";
import { constants, getPriority, setPriority } from "node:os";

import { Mutex } from "async-mutex";

import type { TaskMessage } from "./serveTasks";

const IDLE_TIMEOUT_MS = 60_000;

/** The task threw, or its process crashed or was killed for exceeding its timeout. */
export class TaskError extends Error {}

/**
 * Runs the tasks of a module that calls `serveTasks`, one at a time, in a child process. The child
 * starts on demand and exits when idle, so it neither blocks the server nor holds its memory.
 */
export class TaskProcess<TInput, TOutput> {
  private readonly mutex = new Mutex();
  private child: ChildProcess | null = null;
  private idleTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly moduleUrl: URL,
    private readonly timeoutMs: number,
  ) {}

  runTask(input: TInput, onProgress?: (fraction: number) => void): Promise<TOutput> {
    return this.mutex.runExclusive(async () => {
      clearTimeout(this.idleTimer);
      const child = this.getChild();
      let timeoutTimer: NodeJS.Timeout | undefined;
      try {
        return await new Promise<TOutput>((resolve, reject) => {
          timeoutTimer = setTimeout(() => {
            this.stop();
            reject(new TaskError(`${this.moduleUrl.href} exceeded timeoutMs ${this.timeoutMs}`));
          }, this.timeoutMs);
          child.on("message", (message: TaskMessage<TOutput>) => {
            if (message.type === "progress") {
              onProgress?.(message.fraction);
            } else if (message.type === "result") {
              resolve(message.output);
            } else {
              reject(new TaskError(message.description));
            }
          });
          child.on("error", reject);
          child.on("exit", (code, signal) =>
            reject(new TaskError(`The task process exited with ${signal ?? code}`)),
          );
          child.send({ input });
        });
      } finally {
        clearTimeout(timeoutTimer);
        child.removeAllListeners("message").removeAllListeners("error").removeAllListeners("exit");
        this.idleTimer = setTimeout(() => this.stop(), IDLE_TIMEOUT_MS).unref();
      }
    });
  }

  /** Kills the child. A running task rejects, and the next one starts a new child. */
  stop(): void {
    this.child?.kill("SIGKILL");
    this.child = null;
  }

  private getChild(): ChildProcess {
    if (!this.child?.connected) {
      this.child = fork(this.moduleUrl, {
        execArgv: ["--import", "tsx"],
        serialization: "advanced",
      });
      // An idle child does not keep the parent alive. A running task's timeout timer does.
      this.child.unref();
      this.child.channel?.unref();
      // A lower CPU priority keeps request latency low. `pid` is undefined when the fork failed.
      if (this.child.pid !== undefined) {
        // A higher value is a lower priority, and only root may decrease it.
        const priority = Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL);
        setPriority(this.child.pid, priority);
      }
    }
    return this.child;
  }
}
