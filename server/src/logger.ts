import type { FastifyBaseLogger } from "fastify";
import { type DestinationStream, type Level, pino } from "pino";

/** Returns a logger that writes to `destination`, or to standard output. */
export function createLogger(level: Level, destination?: DestinationStream): FastifyBaseLogger {
  // Node's HTTP parse errors carry the request's bytes, which include its token and its body.
  return pino({ level, redact: ["err.rawPacket"] }, destination);
}
