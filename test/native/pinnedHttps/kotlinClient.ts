import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { inject } from "vitest";

interface Exchange {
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

interface ExchangeResult {
  status?: number;
  body?: string;
  fractions?: number[];
  error?: string;
}

export const WRONG_FINGERPRINT = "0".repeat(64);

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

/** Runs `exchanges` in order in one process, so that they share a connection pool. */
export async function runExchanges(exchanges: Exchange[]): Promise<ExchangeResult[]> {
  const { stdout } = await runCommand("java", [
    HEAP_LIMIT_OPTION,
    "-jar",
    inject("jarPath"),
    ...exchanges.map(formatExchange),
  ]);
  return stdout.trim().split("\n").map(parseResult);
}

export async function runExchange(exchange: Exchange): Promise<ExchangeResult> {
  const [result] = await runExchanges([exchange]);
  return result;
}
