import { router } from "expo-router";
import type { ReactNode } from "react";

import { useSession } from "../session/contexts";
import { useObservable } from "../session/useObservable";
import { getRecordKey } from "../sync/entityDefinition";
import { IconTile } from "../ui/IconTile";
import { Row, RowGroup } from "../ui/Row";
import { SectionLabel } from "../ui/SectionLabel";
import { summarizeItem } from "./recordPresenters";

const MAX_ROW_COUNT = 50;

export function PendingItems(): ReactNode {
  const { records, uploadQueue } = useSession();
  const items = useObservable(records.outboxItems);
  // A record that is still in the outbox already has a row, which represents its files too.
  const uploadItems = useObservable(uploadQueue.uploads)
    .filter((upload) => upload.record.syncState === "synced")
    .map((upload) => ({ ...upload, op: "upsert" as const, payload: upload.record }));
  const pendingItems = [...items, ...uploadItems].filter((item) => item.rejection === null);
  const hiddenCount = pendingItems.length - MAX_ROW_COUNT;
  if (pendingItems.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title="Waiting to send" detail={String(pendingItems.length)} />
      <RowGroup>
        {pendingItems.slice(0, MAX_ROW_COUNT).map((item) => {
          const { icon, title, subtitle, href } = summarizeItem(item, records);
          return (
            <Row
              key={getRecordKey(item)}
              title={title}
              subtitle={subtitle}
              leading={<IconTile icon={icon} />}
              onPress={href ? () => router.navigate(href) : undefined}
            />
          );
        })}
        {hiddenCount > 0 && <Row title={`and ${hiddenCount} more`} titleColor="muted" />}
      </RowGroup>
    </>
  );
}
