import { Readable } from "node:stream";

import type { FastifyReply } from "fastify";

/** Sends `content` as a download. Unsafe characters in `fileName` become dashes. */
export function sendDownload(
  reply: FastifyReply,
  fileName: string,
  content: string | AsyncIterable<string>,
): FastifyReply {
  return reply
    .type(fileName.endsWith(".csv") ? "text/csv; charset=utf-8" : "text/plain; charset=utf-8")
    .header("content-disposition", `attachment; filename="${fileName.replace(/[^\w.]+/g, "-")}"`)
    .send(Readable.from(content, { objectMode: false }));
}
