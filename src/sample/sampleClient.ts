import type { OfficeClient } from "../api/officeClient";
import type { SyncItem, SyncResult } from "../api/types";
import type { Clock } from "../device/clock";
import { pullSampleBusiness } from "./sampleBusiness";
import { pullSampleCaptures } from "./sampleCaptures";
import { pullSampleLeave } from "./sampleLeave";
import { createSampleCataloguePage, pullSampleMaterials } from "./sampleMaterials";
import { pullSamplePhotos } from "./samplePhotos";
import { pullSampleProfile } from "./sampleProfile";
import type { SamplePull, SampleSource } from "./sampleSource";
import { pullSampleShifts } from "./sampleTimesheets";
import { pullSampleVehicles } from "./sampleVehicles";

const SAMPLE_POSITION = "sample";

const SAMPLE_SOURCES: SampleSource[] = [
  pullSampleBusiness,
  pullSampleShifts,
  pullSamplePhotos,
  pullSampleMaterials,
  pullSampleCaptures,
  pullSampleVehicles,
  pullSampleProfile,
  pullSampleLeave,
];

function acceptItem({ entity, entityId, changeIds, payload }: SyncItem): SyncResult {
  const change = { entity, entityId, changeIds, isWritable: true, record: payload };
  return { status: "accepted", rejection: null, change };
}

/** An in-process office that accepts everything. Its cursor is the time of the previous pull. */
export function createSampleClient(clock: Clock, records: SamplePull["records"]): OfficeClient {
  return {
    pushItems: async (_position, items) => ({
      position: SAMPLE_POSITION,
      results: items.map(acceptItem),
    }),

    async pullChanges(_position, cursor) {
      const now = new Date(clock.getCurrentTime());
      const pull = { now, previousPullAt: cursor === 0 ? null : new Date(cursor), records };
      const changes = SAMPLE_SOURCES.flatMap((pullSource) => pullSource(pull));
      return { position: SAMPLE_POSITION, changes, cursor: now.getTime(), hasMore: false };
    },

    pullCatalogue: async () => createSampleCataloguePage(),

    uploadFiles: async (_request, onProgress) => onProgress(1),
  };
}
