import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, readdirSync } from "node:fs";
import { createServer } from "node:net";
import path from "node:path";

import { describe, expect, it, onTestFinished } from "vitest";

import { createTemporaryDirectory } from "../test/testOffice";
import { runServer } from "./runServer";
import { acquireServerLock } from "./serverLock";

function createConfig(overrides = {}) {
  const dataDirectory = createTemporaryDirectory();
  return { dataDirectory, host: "127.0.0.1", phonePort: 0, consolePort: 0, ...overrides };
}

function startAndStopServer(config) {
  return runServer(config, { stopEvent: Promise.resolve() });
}

async function occupyPort() {
  const otherProgram = createServer().listen(0, "127.0.0.1");
  onTestFinished(() => otherProgram.close());
  await once(otherProgram, "listening");
  return otherProgram.address().port;
}

describe("a second server on one data directory", () => {
  it("names the first server's address", async () => {
    const config = createConfig();
    onTestFinished(acquireServerLock({ ...config, consolePort: 9742 }));

    await expect(startAndStopServer(config)).rejects.toThrow(
      "Utebook Office is already running. Open http://127.0.0.1:9742",
    );
  });

  it("creates and deletes no file", async () => {
    const config = createConfig();
    onTestFinished(acquireServerLock(config));
    mkdirSync(path.join(config.dataDirectory, "uploads"));
    const fileNames = readdirSync(config.dataDirectory);

    await Promise.allSettled([startAndStopServer(config)]);

    expect(readdirSync(config.dataDirectory)).toEqual(fileNames);
  });
});

describe("a port that another program holds", () => {
  it("is named with its setting", async () => {
    const phonePort = await occupyPort();

    await expect(startAndStopServer(createConfig({ phonePort }))).rejects.toThrow(
      `port ${phonePort}. Close that program, or set UTEBOOK_PHONE_PORT`,
    );
  });

  it("ends the process with a message and no stack trace", async () => {
    const port = await occupyPort();
    const env = {
      ...process.env,
      UTEBOOK_DATA_DIRECTORY: createTemporaryDirectory(),
      UTEBOOK_HOST: "127.0.0.1",
      UTEBOOK_PHONE_PORT: "0",
      UTEBOOK_CONSOLE_PORT: String(port),
    };

    const result = spawnSync(process.execPath, ["--import", "tsx", "src/server.ts"], {
      env,
      encoding: "utf8",
      timeout: 60_000,
      killSignal: "SIGKILL",
    });

    expect(result).toMatchObject({
      status: 1,
      stderr: `Utebook Office can’t start, because another program is using port ${port}. Close that program, or set UTEBOOK_CONSOLE_PORT to another port.\n`,
    });
  });
});
