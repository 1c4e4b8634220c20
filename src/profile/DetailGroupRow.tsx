import { router } from "expo-router";
import type { ReactNode } from "react";

import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";
import { SyncStateIcon } from "../ui/SyncStateChip";
import type { DetailGroup } from "./detailGroups";
import { useDetails } from "./useDetails";

export function DetailGroupRow({ group }: { group: DetailGroup }): ReactNode {
  const record = useDetails(group.entity);
  const syncState = record?.syncState ?? "synced";
  const summary = (record && group.summarizeValues(record)) || "Not added yet";
  const isSynced = syncState === "synced";
  return (
    <Row
      title={group.title}
      subtitle={isSynced ? summary : (record?.rejection?.message ?? `${summary}\nNot sent yet`)}
      leading={<Icon icon={group.icon} size={22} weight="fill" />}
      trailing={isSynced ? undefined : <SyncStateIcon syncState={syncState} />}
      onPress={() => router.navigate(group.href)}
    />
  );
}
