import { FEATURES } from "../../src/features";
import { recordVersions } from "../../src/sync/tables";

const ENTITIES = FEATURES.flatMap((feature) => feature.entities ?? []);

export const WRITABLE_ENTITIES = ENTITIES.filter((entity) => entity.writer);

function readRecord(context, entity, entityId) {
  const record = entity.recordSchema.nullable().parse(entity.findRecord(context, entityId) ?? null);
  return { entity: entity.name, entityId, record };
}

/** Returns every record and tombstone, without going through the sync routes. */
export function listRecords(context) {
  const versions = context.database.select().from(recordVersions).orderBy(recordVersions.sequence);
  return versions.all().map(({ entity: entityName, entityId, ownerWorkerId }) => {
    const entity = ENTITIES.find(({ name }) => name === entityName);
    return { ...readRecord(context, entity, entityId), ownerWorkerId, isShared: entity.isShared };
  });
}

/** Returns an array that receives the resulting record whenever a phone's item takes effect. */
export function recordWrites() {
  const writes = [];
  for (const entity of WRITABLE_ENTITIES) {
    for (const methodName of ["saveRecord", "deleteRecord"]) {
      const writeRecord = entity.writer[methodName];
      entity.writer[methodName] &&= (context, target, payload) => {
        writeRecord(context, target, payload);
        writes.push(readRecord(context, entity, target.entityId));
      };
    }
  }
  return writes;
}
