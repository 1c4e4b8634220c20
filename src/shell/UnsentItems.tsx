import type { ReactNode } from "react";

import { useSession } from "../session/contexts";
import { useObservable } from "../session/useObservable";
import { useUnsentCounts } from "../session/useUnsentCounts";
import { getRecordKey } from "../sync/entityDefinition";
import { IconTile } from "../ui/IconTile";
import { Row, RowGroup } from "../ui/Row";
import { SectionLabel } from "../ui/SectionLabel";
import { summarizeItem } from "./recordPresenters";
import { RefusedItemCard } from "./RefusedItemCard";
import { RefusedUploadCard } from "./RefusedUploadCard";

const MAX_WAITING_ROW_COUNT = 50;

export function UnsentItems(): ReactNode {
  const { records, uploadQueue } = useSession();
  const { refusedCount } = useUnsentCounts();
  const items = useObservable(records.outboxItems);
  const uploads = useObservable(uploadQueue.uploads);
  // A record that is still in the outbox already has a row, which stands for its files too.
  const uploadItems = uploads
    .filter((upload) => upload.record.syncState === "synced")
    .map((upload) => ({ ...upload, op: "upsert" as const, payload: upload.record }));
  const waitingItems = [...items, ...uploadItems].filter((item) => item.rejection === null);
  const hiddenCount = waitingItems.length - MAX_WAITING_ROW_COUNT;
  return (
    <>
      {refusedCount > 0 && <SectionLabel title="Not accepted" detail={String(refusedCount)} />}
      {items.map(
        (item) =>
          item.rejection && (
            <RefusedItemCard key={getRecordKey(item)} item={item} rejection={item.rejection} />
          ),
      )}
      {uploads.map(
        (upload) =>
          upload.rejection && (
            <RefusedUploadCard
              key={getRecordKey(upload)}
              upload={upload}
              rejection={upload.rejection}
            />
          ),
      )}
      {waitingItems.length > 0 && (
        <>
          <SectionLabel title="Waiting to send" detail={String(waitingItems.length)} />
          <RowGroup>
            {waitingItems.slice(0, MAX_WAITING_ROW_COUNT).map((item) => {
              const { icon, title, subtitle } = summarizeItem(item, records);
              return (
                <Row
                  key={getRecordKey(item)}
                  title={title}
                  subtitle={subtitle}
                  leading={<IconTile icon={icon} />}
                />
              );
            })}
            {hiddenCount > 0 && <Row title={`and ${hiddenCount} more`} titleColor="muted" />}
          </RowGroup>
        </>
      )}
    </>
  );
}
