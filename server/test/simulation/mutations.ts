import { randomUUID } from "node:crypto";

import { findVersion } from "../../src/sync/recordVersions";

function mapItems(database, request, mapItem) {
  if (request.url !== "/sync") {
    return request;
  }
  const body = JSON.parse(request.payload);
  const items = body.items.map((item) => {
    const version = findVersion(database, { name: item.entity }, item.entityId);
    return mapItem(item, version?.changeIds ?? []);
  });
  return { ...request, payload: { ...body, items } };
}

function isRepeated(item, officeIds) {
  return officeIds.includes(item.changeIds.at(-1));
}

/** Each rewrites a phone's request so that the server behaves as if it lacked one sync rule. */
export const MUTATIONS = {
  removeIdempotency: (database, request) =>
    mapItems(database, request, (item, officeIds) =>
      isRepeated(item, officeIds) ? { ...item, changeIds: [...officeIds, randomUUID()] } : item,
    ),

  removeConflictDetection: (database, request) =>
    mapItems(database, request, (item, officeIds) => ({
      ...item,
      changeIds: [...officeIds, ...item.changeIds],
    })),

  removeRestoreDetection(_database, request) {
    return request.url === "/sync"
      ? { ...request, payload: { items: JSON.parse(request.payload).items } }
      : { ...request, url: request.url.replace(/&position=[^&]+/, "") };
  },
};
