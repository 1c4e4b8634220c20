import type { ApiSchemas } from "../src/api/types";
import { CAFE_JOB, DENTAL_JOB, WORKER } from "./factories";

export const COMPUTER_NAME = "Front office iMac";

/** Scripted sync routes. They hold no office rules: every item is accepted unless a test says not. */
export function createSyncScript() {
  const changes: ApiSchemas["RecordChange"][] = [];
  const receivedItems = [];
  let currentRejection = null;

  function publishRecord(entity, record, changeIds = []) {
    changes.push({ entity, entityId: record.id, changeIds, isWritable: true, record });
  }

  function publishTombstone(entity, entityId) {
    changes.push({ entity, entityId, changeIds: [], isWritable: true, record: null });
  }

  function applyItem({ entity, entityId, changeIds, payload }): ApiSchemas["SyncResult"] {
    if (currentRejection) {
      const change = changes.findLast((candidate) => candidate.entityId === entityId) ?? null;
      return {
        status: currentRejection.reason === "locked" ? "locked" : "rejected",
        rejection: currentRejection,
        change,
      };
    }
    changes.push({ entity, entityId, changeIds, isWritable: true, record: payload });
    return { status: "accepted", rejection: null, change: changes.at(-1) };
  }

  const routes = {
    "POST /sync": ({ body }) => {
      const { items } = JSON.parse(body);
      receivedItems.push(...items);
      return {
        body: {
          position: "fake",
          results: items.map(applyItem),
        } satisfies ApiSchemas["PushResponse"],
      };
    },
    "GET /sync/pull": ({ query }) => ({
      body: {
        position: "fake",
        changes: changes.slice(Number(query.get("cursor"))),
        cursor: changes.length,
        hasMore: false,
        computerName: COMPUTER_NAME,
        addresses: ["127.0.0.1"],
      } satisfies ApiSchemas["PullResponse"],
    }),
  };

  /** Answers every later item with `rejection`, or accepts again for null. */
  function rejectItems(rejection: ApiSchemas["Rejection"] | null) {
    currentRejection = rejection;
  }

  publishRecord("worker", WORKER);
  publishRecord("job", CAFE_JOB);
  publishRecord("job", DENTAL_JOB);
  return { routes, receivedItems, publishRecord, publishTombstone, rejectItems };
}
