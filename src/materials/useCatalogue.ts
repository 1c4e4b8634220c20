import { CATALOGUE_RECORD_ID } from "@utebook/domain/catalogueShards";
import { useDeferredValue, useEffect, useMemo, useState } from "react";

import {
  type SearchableShard,
  searchCatalogue,
  toSearchableShard,
} from "../catalogue/catalogueSearch";
import { useServices } from "../device/ServicesContext";
import { catalogueEntity, type CatalogueRecord } from "../entities/materials";
import { useSession } from "../session/contexts";
import { useObservable } from "../session/useObservable";
import { useRecordMap } from "../session/useRecords";
import { type CatalogueItem, toCatalogueItems } from "./products";

export type SearchStatus = "loading" | "ready" | "failed";

export function useCatalogueRecord(): CatalogueRecord | undefined {
  return useRecordMap(catalogueEntity).get(CATALOGUE_RECORD_ID);
}

/** Holds the whole catalogue's text in memory for as long as the caller is mounted. */
export function useCatalogueSearch(query: string): {
  status: SearchStatus;
  items: CatalogueItem[];
} {
  const { logError } = useServices();
  const { catalogue } = useSession();
  const record = useCatalogueRecord();
  const revision = useObservable(catalogue.cursor).since;
  const deferredQuery = useDeferredValue(query);
  const [shards, setShards] = useState<SearchableShard[]>([]);
  const [status, setStatus] = useState<SearchStatus>("loading");

  useEffect(() => {
    async function loadShards(): Promise<void> {
      try {
        setShards(await catalogue.mapShards(toSearchableShard));
        setStatus("ready");
      } catch (error) {
        logError(error);
        setStatus("failed");
      }
    }
    void loadShards();
  }, [catalogue, revision, logError]);

  const items = useMemo(
    () => toCatalogueItems(searchCatalogue(shards, deferredQuery), record),
    [shards, deferredQuery, record],
  );
  return { status: query === deferredQuery ? status : "loading", items };
}
