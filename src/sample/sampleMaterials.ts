import { CATALOGUE_RECORD_ID, createShards, SHARD_COUNT } from "@utebook/domain/catalogueShards";
import { SAMPLE_SUPPLIERS } from "@utebook/domain/sampleCatalogue";

import type { CataloguePage, RecordChange } from "../api/types";
import { catalogueEntity, type CatalogueRecord, materialLineEntity } from "../entities/materials";
import { createSampleLines } from "./sampleMaterialLines";
import { createSampleChange, type SamplePull } from "./sampleSource";

export const SAMPLE_CATALOGUE_RECORD: CatalogueRecord = {
  id: CATALOGUE_RECORD_ID,
  revision: "sample",
  suppliers: SAMPLE_SUPPLIERS.map(({ name, items }, id) => ({ id, name, itemCount: items.length })),
};

export function createSampleCataloguePage(): CataloguePage {
  const lists = SAMPLE_SUPPLIERS.map(({ items }, supplierId) => createShards(supplierId, items));
  const shards = Array.from({ length: SHARD_COUNT }, (_, index) => ({
    index,
    lines: lists.map((list) => list[index]).join(""),
  }));
  const { revision } = SAMPLE_CATALOGUE_RECORD;
  return { revision, isSnapshot: true, shards, nextShardIndex: null };
}

export function pullSampleMaterials({ now, previousPullAt }: SamplePull): RecordChange[] {
  if (previousPullAt) {
    return [];
  }
  return [
    createSampleChange(catalogueEntity, SAMPLE_CATALOGUE_RECORD),
    ...createSampleLines(now).map((line) => createSampleChange(materialLineEntity, line)),
  ];
}
