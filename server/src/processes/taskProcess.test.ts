import { spawnSync } from "node:child_process";

import { expect, it, onTestFinished } from "vitest";

import { TaskProcess } from "./taskProcess";

function createEchoProcess(timeoutMs) {
  const taskProcess = new TaskProcess(
    new URL("../../test/echoTask.ts", import.meta.url),
    timeoutMs,
  );
  onTestFinished(() => taskProcess.stop());
  return taskProcess;
}

it("gives each of two concurrent tasks its own output", async () => {
  const taskProcess = createEchoProcess(50_000);

  expect(await Promise.all([taskProcess.runTask("a"), taskProcess.runTask("b")])).toEqual([
    "a",
    "b",
  ]);
});

it("kills a task that exceeds its timeout", async () => {
  await expect(createEchoProcess(200).runTask("hang")).rejects.toThrow("exceeded timeoutMs 200");
});

it("finishes a task whose process receives SIGINT", async () => {
  expect(await createEchoProcess(50_000).runTask("SIGINT")).toBe("SIGINT");
});

it("lets the parent exit while the child is idle", () => {
  const { status } = spawnSync(process.execPath, ["--import", "tsx", "test/runEchoTask.ts"], {
    // Below `IDLE_TIMEOUT_MS`, after which the parent exits in any case.
    timeout: 50_000,
  });

  expect(status).toBe(0);
});
