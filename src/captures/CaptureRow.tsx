import { formatCents } from "@utebook/domain/money";
import { router } from "expo-router";
import moment from "moment";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { getCaptureFileName } from "../entities/captures";
import { AttachmentThumbnail } from "../photos/AttachmentThumbnail";
import { findSampleImageUri } from "../sample/sampleCaptures";
import { formatShortDate, formatTime } from "../ui/dateFormats";
import { useIsLargeText } from "../ui/fontScale";
import { IconTile } from "../ui/IconTile";
import { layout } from "../ui/layout";
import { SyncStateIcon } from "../ui/SyncStateChip";
import { Text } from "../ui/Text";
import { PAGE_MARGIN, useColors } from "../ui/theme";
import { CaptureChip } from "./CaptureChip";
import { getCaptureIcon, getCaptureTitle } from "./captureLabels";
import { type CaptureEntry, findFailureMessage, findUploadFailureMessage } from "./captureState";
import { UploadProgress } from "./UploadProgress";

export function CaptureRow({ entry, now }: { entry: CaptureEntry; now: string }): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { capture, contact, upload } = entry;
  const { capturedAt } = capture;
  const totalCents = capture.bill?.totalCents ?? null;
  const failureMessage = contact
    ? null
    : (findFailureMessage(entry) ?? findUploadFailureMessage(entry));
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/captures/${capture.id}`)}
      style={({ pressed }) => [
        layout.row,
        styles.row,
        pressed && { backgroundColor: colors.raised },
      ]}
    >
      {capture.mime === "application/pdf" ? (
        <IconTile icon={getCaptureIcon(capture)} />
      ) : (
        <AttachmentThumbnail
          fileName={getCaptureFileName(capture, 0)}
          fallbackUri={findSampleImageUri(capture)}
          fallbackIcon={getCaptureIcon(capture)}
          contentPosition="left"
        />
      )}
      <View style={styles.content}>
        <View style={!isLargeText && styles.titleLine}>
          <Text variant="rowTitle" numberOfLines={2} style={layout.shrink}>
            {getCaptureTitle(capture, contact)}
          </Text>
          {totalCents !== null && <Text variant="strong">{formatCents(totalCents)}</Text>}
        </View>
        <View style={[layout.wrappingRow, styles.status]}>
          <View style={layout.tightRow}>
            <CaptureChip entry={entry} />
            {contact && <SyncStateIcon syncState={contact.syncState} />}
          </View>
          <Text variant="secondary" color="muted">
            {moment(capturedAt).isSame(now, "day")
              ? `Today ${formatTime(capturedAt)}`
              : formatShortDate(capturedAt)}
          </Text>
        </View>
        {failureMessage !== null && (
          <Text variant="secondary" color="muted">
            {failureMessage}
          </Text>
        )}
        <UploadProgress upload={upload} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: PAGE_MARGIN, paddingVertical: 10 },
  content: { flex: 1, gap: 4 },
  titleLine: { flexDirection: "row", justifyContent: "space-between", gap: 8 },
  status: { alignItems: "center", justifyContent: "space-between", rowGap: 2 },
});
