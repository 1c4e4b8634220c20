import { compareStrings } from "@utebook/domain/collections";
import { useMemo } from "react";

import { captureEntity, cardContactEntity } from "../entities/captures";
import { useSession } from "../session/contexts";
import { useObservable } from "../session/useObservable";
import { useRecordMap, useRecords } from "../session/useRecords";
import type { CaptureEntry } from "./captureState";

/** Returns the worker's captures, newest first. */
export function useCaptureEntries(): CaptureEntry[] {
  const captures = useRecords(captureEntity);
  const contacts = useRecordMap(cardContactEntity);
  const uploads = useObservable(useSession().uploadQueue.uploads);
  const sortedCaptures = useMemo(
    () => [...captures].sort((left, right) => compareStrings(right.capturedAt, left.capturedAt)),
    [captures],
  );
  return useMemo(() => {
    const uploadsById = new Map(uploads.map((upload) => [upload.entityId, upload]));
    return sortedCaptures.map((capture) => ({
      capture,
      upload: uploadsById.get(capture.id),
      contact: contacts.get(capture.id),
    }));
  }, [sortedCaptures, contacts, uploads]);
}
