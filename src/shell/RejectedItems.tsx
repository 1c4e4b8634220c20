import type { ReactNode } from "react";

import { useSession } from "../session/contexts";
import { useObservable } from "../session/useObservable";
import { getRecordKey } from "../sync/entityDefinition";
import { SectionLabel } from "../ui/SectionLabel";
import { RejectedItemCard } from "./RejectedItemCard";
import { RejectedUploadCard } from "./RejectedUploadCard";

export function RejectedItems(): ReactNode {
  const { records, uploadQueue } = useSession();
  const itemCards = useObservable(records.outboxItems).flatMap((item) =>
    item.rejection ? (
      <RejectedItemCard key={getRecordKey(item)} item={item} rejection={item.rejection} />
    ) : (
      []
    ),
  );
  const uploadCards = useObservable(uploadQueue.uploads).flatMap((upload) =>
    upload.rejection ? (
      <RejectedUploadCard key={getRecordKey(upload)} upload={upload} rejection={upload.rejection} />
    ) : (
      []
    ),
  );
  const cardCount = itemCards.length + uploadCards.length;
  return (
    <>
      {cardCount > 0 && <SectionLabel title="Not accepted" detail={String(cardCount)} />}
      {itemCards}
      {uploadCards}
    </>
  );
}
