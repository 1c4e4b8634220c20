import { SHARD_COUNT } from "@utebook/domain/catalogueShards";
import type { FastifyReply, FastifyRequest } from "fastify";

import type { OfficeContext } from "../context";
import type { Database } from "../database/database";
import type { OfficeApp } from "../http/configureApp";
import { PageCache } from "./pageCache";
import {
  type CatalogueCursor,
  catalogueCursorSchema,
  type CataloguePage,
  cataloguePageSchema,
} from "./schemas";
import { listRevisionIds, listSuppliers, readChanges, readShard } from "./store";

const PAGE_CHARACTER_COUNT = 1_000_000;

/** Returns the revisions after the cursor's, or null when the cursor names an unknown revision. */
function listMissingRevisionIds(
  revisionIds: string[],
  { since = "", target = since }: CatalogueCursor,
): string[] | null {
  const isKnown = revisionIds.includes(since) && revisionIds.includes(target);
  return isKnown ? revisionIds.slice(revisionIds.indexOf(since) + 1) : null;
}

function getCataloguePage(database: Database, cursor: CatalogueCursor): CataloguePage {
  const suppliers = listSuppliers(database);
  const revisionIds = listRevisionIds(database);
  const missingRevisionIds = listMissingRevisionIds(revisionIds, cursor);
  const isSnapshot = missingRevisionIds === null;
  const shards: CataloguePage["shards"] = [];

  let index = cursor.shardIndex;
  let characterCount = 0;
  while (index < SHARD_COUNT && characterCount < PAGE_CHARACTER_COUNT) {
    const lines = isSnapshot
      ? suppliers.map(({ listId }) => readShard(database, listId, index)).join("")
      : missingRevisionIds.map((revisionId) => readChanges(database, revisionId, index)).join("");
    if (isSnapshot || lines !== "") {
      shards.push({ index, lines });
    }
    characterCount += lines.length;
    index += 1;
  }

  const nextShardIndex = index < SHARD_COUNT ? index : null;
  return { revision: revisionIds.at(-1) ?? null, isSnapshot, shards, nextShardIndex };
}

export function registerCataloguePhoneRoutes(app: OfficeApp, { database }: OfficeContext): void {
  const pageCache = new PageCache();
  app.get(
    "/catalogue",
    {
      schema: { querystring: catalogueCursorSchema, response: { 200: cataloguePageSchema } },
      // Sends a gzipped body of any size in one write, or inflates it for a client without gzip.
      compress: { threshold: 0, syncThreshold: Infinity, inflateIfDeflated: true },
    },
    async (request: FastifyRequest<{ Querystring: CatalogueCursor }>, reply: FastifyReply) => {
      const cursor = request.query;
      const key = JSON.stringify([listRevisionIds(database).at(-1), cursor]);
      const body = await pageCache.getBody(key, () => getCataloguePage(database, cursor));
      return reply.type("application/json; charset=utf-8").send(body);
    },
  );
}
