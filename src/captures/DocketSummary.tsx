import { formatCents } from "@utebook/domain/money";
import moment from "moment";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useCurrentTime } from "../device/useCurrentTime";
import { SummaryCard } from "../ui/Card";
import { formatRecentInstant } from "../ui/dateFormats";
import { Divider } from "../ui/Divider";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { CaptureChip } from "./CaptureChip";
import { getCaptureTitle } from "./captureLabels";
import { type CaptureEntry, findFailureMessage, findUploadFailureMessage } from "./captureState";
import { UploadProgress } from "./UploadProgress";

function BillField({ label, value }: { label: string; value: string | null }): ReactNode {
  return (
    <View accessible style={[layout.wrappingRow, styles.line]}>
      <Text color="muted">{label}</Text>
      {value ? (
        <Text variant="strong" style={layout.shrink}>
          {value}
        </Text>
      ) : (
        <Text color="muted">Not read</Text>
      )}
    </View>
  );
}

function formatAmount(cents: number | null): string | null {
  return cents === null ? null : formatCents(cents);
}

/** A docket's status and what the office read from it. */
export function DocketSummary({ entry }: { entry: CaptureEntry }): ReactNode {
  const now = useCurrentTime();
  const { capture, upload } = entry;
  const { bill } = capture;
  const queuedMessage =
    findUploadFailureMessage(entry) ?? "It goes to the office when the computer is in reach.";
  const waitingMessage =
    capture.status === "sent"
      ? "The office computer is reading it."
      : `Saved on this phone. ${queuedMessage}`;
  return (
    <SummaryCard style={styles.card}>
      <View style={layout.row}>
        <CaptureChip entry={entry} />
      </View>
      <View>
        <Text role="heading" variant="heading">
          {getCaptureTitle(capture)}
        </Text>
        <Text variant="secondary" color="muted">
          Captured {formatRecentInstant(capture.capturedAt, now)}
        </Text>
      </View>
      <UploadProgress upload={upload} />
      {bill ? (
        <>
          <BillField label="Invoice" value={bill.invoiceNumber} />
          <BillField
            label="Date"
            value={bill.invoiceDate && moment(bill.invoiceDate).format("D MMM YYYY")}
          />
          <BillField label="GST" value={formatAmount(bill.gstCents)} />
          <Divider />
          <BillField label="Total" value={formatAmount(bill.totalCents)} />
        </>
      ) : (
        <Text color="muted">{findFailureMessage(entry) ?? waitingMessage}</Text>
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20 },
  line: { alignItems: "center", justifyContent: "space-between" },
});
