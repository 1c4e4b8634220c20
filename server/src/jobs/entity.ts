import type { EntityDefinition } from "../sync/entityDefinition";
import { type Job, type JobPayload, jobPayloadSchema, jobSchema } from "./schemas";
import { createJobRow, findJob, JOB_ENTITY_KEY, saveJob, toJob } from "./store";

export const jobEntity: EntityDefinition<Job, JobPayload> = {
  ...JOB_ENTITY_KEY,
  recordSchema: jobSchema,
  findRecord({ database }, jobId) {
    const row = findJob(database, jobId);
    return row && toJob(row);
  },
  writer: {
    payloadSchema: jobPayloadSchema,
    getLockMessage: (job) => (job.isProvisional ? null : "The office has already set this job up."),
    isPlaceholder: (job) => job.isProvisional,
    saveRecord(context, { entityId, workerId }, payload) {
      const job = createJobRow(context, {
        ...findJob(context.database, entityId),
        ...payload,
        id: entityId,
        isProvisional: true,
        createdByWorkerId: workerId,
      });
      saveJob(context.database, job);
    },
  },
};
