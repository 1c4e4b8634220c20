import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

export interface Exchange {
  url: string;
  certFingerprint: string;
  method?: string;
  headers?: Record<string, string>;
  timeoutMs?: number;
  body?: string;
  /** Makes the exchange a multipart upload of `fields` and this file. */
  filePath?: string;
  fields?: Record<string, string>;
  wifiState?: "connected" | "absent" | "bindingRefused";
}

export interface ExchangeResult {
  status?: number;
  body?: string;
  fractions?: number[];
  error?: string;
}

export interface KotlinClient {
  runExchange(exchange: Exchange): Promise<ExchangeResult>;
  /** Runs `exchanges` in order in one process, so that they share a connection pool. */
  runExchanges(exchanges: Exchange[]): Promise<ExchangeResult[]>;
}

const SOURCE_PATHS = [
  "modules/pinned-https/android/src/main/java/au/com/utebook/pinnedhttps/client",
  "test/native/ClientMain.kt",
];
// Smaller than the largest upload, so buffering a whole file fails the test.
const HEAP_LIMIT_OPTION = "-Xmx16m";

const runCommand = promisify(execFile);

function formatExchange({ headers, fields, timeoutMs = 10_000, ...options }: Exchange): string {
  return new URLSearchParams({
    method: "GET",
    ...options,
    headers: new URLSearchParams(headers).toString(),
    fields: new URLSearchParams(fields).toString(),
    timeoutMs: String(timeoutMs),
  }).toString();
}

function parseResult(line: string): ExchangeResult {
  const { error, status, body, fractions = "[]" } = Object.fromEntries(new URLSearchParams(line));
  return error ? { error } : { status: Number(status), body, fractions: JSON.parse(fractions) };
}

/** Compiles the Android module's TLS client for the JVM, with ClientMain.kt as its entry point. */
export async function compileKotlinClient(outputDirectory: string): Promise<KotlinClient> {
  const jarPath = path.join(outputDirectory, "client.jar");
  try {
    await runCommand("kotlinc", [...SOURCE_PATHS, "-Werror", "-include-runtime", "-d", jarPath]);
  } catch (error) {
    if (error instanceof Error && "code" in error && error.code === "ENOENT") {
      throw new Error("kotlinc is not on PATH. These tests need Kotlin 2 and a JDK.", {
        cause: error,
      });
    }
    throw error;
  }

  async function runJar(exchanges: Exchange[]): Promise<string> {
    const jarArguments = exchanges.map(formatExchange);
    const { stdout } = await runCommand("java", [
      HEAP_LIMIT_OPTION,
      "-jar",
      jarPath,
      ...jarArguments,
    ]);
    return stdout.trim();
  }

  return {
    runExchange: async (exchange) => parseResult(await runJar([exchange])),
    runExchanges: async (exchanges) => (await runJar(exchanges)).split("\n").map(parseResult),
  };
}
