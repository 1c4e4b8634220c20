import type { ReactNode } from "react";

import { useSession } from "../session/contexts";
import { useObservable } from "../session/useObservable";
import { getRecordKey } from "../sync/entityDefinition";
import { IconTile } from "../ui/IconTile";
import { Row, RowGroup } from "../ui/Row";
import { SectionLabel } from "../ui/SectionLabel";
import { summarizeItem } from "./recordPresenters";
import { RefusedItemCard } from "./RefusedItemCard";

const MAX_WAITING_ROW_COUNT = 50;

export function UnsentItems(): ReactNode {
  const { records } = useSession();
  const items = useObservable(records.outboxItems);
  const waitingItems = items.filter((item) => item.rejection === null);
  const refusedCount = items.length - waitingItems.length;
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
