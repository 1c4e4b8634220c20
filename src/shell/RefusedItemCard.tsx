import { router } from "expo-router";
import type { ReactNode } from "react";

import type { Rejection } from "../api/types";
import { useSession } from "../session/contexts";
import type { OutboxItem } from "../sync/outbox";
import { Button } from "../ui/Button";
import { Columns } from "../ui/Columns";
import { usePrompt } from "../ui/PromptProvider";
import { Text } from "../ui/Text";
import { useAction } from "../ui/useAction";
import { summarizeItem } from "./recordPresenters";
import { StatusCard } from "./StatusCard";

export function RefusedItemCard({
  item,
  rejection,
}: {
  item: OutboxItem;
  rejection: Rejection;
}): ReactNode {
  const { records } = useSession();
  const runAction = useAction();
  const showPrompt = usePrompt();
  const { details, href, ...summary } = summarizeItem(item, records);
  const isConflict = rejection.reason === "conflict";
  const isCorrectable = !isConflict && rejection.reason !== "locked";
  const officeRecord = records.findOfficeRecord(item);
  const officeDetails =
    officeRecord &&
    summarizeItem({ ...item, op: "upsert", payload: officeRecord }, records).details;

  function confirmDiscard(): void {
    showPrompt({
      title: "Discard your change?",
      message: officeRecord
        ? "The office’s version stays."
        : "The office has no copy, so this can’t be brought back.",
      actions: [
        { label: "Keep it for now" },
        {
          label: "Discard my change",
          variant: "destructive",
          onPress: () => runAction(() => records.discardItem(item)),
        },
      ],
    });
  }

  return (
    <StatusCard {...summary} tone="warning" message={rejection.message}>
      {details ? (
        <Text variant="secondary" selectable>
          <Text variant="label">Yours:</Text> {details}
        </Text>
      ) : null}
      {officeDetails ? (
        <Text variant="secondary">
          <Text variant="label">Office:</Text> {officeDetails}
        </Text>
      ) : null}
      <Columns minWidth={110}>
        {href && isCorrectable && (
          <Button
            label="Fix it"
            variant="secondary"
            size="compact"
            onPress={() => router.navigate(href)}
          />
        )}
        <Button
          label={isConflict ? "Keep mine" : "Send again"}
          variant="secondary"
          size="compact"
          onPress={() => runAction(() => records.resendItem(item))}
        />
        <Button label="Discard" variant="destructive" size="compact" onPress={confirmDiscard} />
      </Columns>
    </StatusCard>
  );
}
