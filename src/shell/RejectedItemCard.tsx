import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Rejection } from "../api/types";
import { useSession } from "../session/contexts";
import type { OutboxItem } from "../sync/outbox";
import { Button } from "../ui/Button";
import { Columns } from "../ui/Columns";
import { Text } from "../ui/Text";
import { GAP, RADIUS, useColors } from "../ui/theme";
import { useAction } from "../ui/useAction";
import { DiscardButton } from "./DiscardButton";
import { summarizeItem } from "./recordPresenters";
import { StatusCard } from "./StatusCard";

interface RejectedItemCardProps {
  item: OutboxItem;
  rejection: Rejection;
}

function RecordVersion({ label, details }: { label: string; details: string }): ReactNode {
  return (
    <View accessible style={[styles.version, { backgroundColor: useColors().background }]}>
      <Text variant="section" color="muted">
        {label}
      </Text>
      <Text selectable>{details}</Text>
    </View>
  );
}

export function RejectedItemCard({ item, rejection }: RejectedItemCardProps): ReactNode {
  const { records } = useSession();
  const runAction = useAction();
  const { details, href, ...summary } = summarizeItem(item, records);
  const isConflict = rejection.reason === "conflict";
  const isCorrectable = !isConflict && rejection.reason !== "locked";
  const officeRecord = records.findOfficeRecord(item);
  const officeDetails =
    officeRecord &&
    summarizeItem({ ...item, op: "upsert", payload: officeRecord }, records).details;

  return (
    <StatusCard {...summary} tone="warning" message={rejection.message}>
      {details ? <RecordVersion label="Yours" details={details} /> : null}
      {officeDetails ? <RecordVersion label="Office" details={officeDetails} /> : null}
      {isConflict && !officeRecord && <RecordVersion label="Office" details="Removed" />}
      <Columns minWidth={140}>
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
        <DiscardButton
          noun="change"
          hasOfficeVersion={Boolean(officeRecord)}
          onDiscard={() => records.discardItem(item)}
        />
      </Columns>
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  version: { gap: 2, padding: GAP, borderRadius: RADIUS.field },
});
