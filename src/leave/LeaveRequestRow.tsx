import { LEAVE_TYPE_LABELS } from "@utebook/domain/leave";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { LocalLeaveRequest } from "../entities/leave";
import { Row } from "../ui/Row";
import { GAP, PAGE_MARGIN } from "../ui/theme";
import { describeRequest } from "./leaveLabels";
import { LeaveStatusChip } from "./LeaveStatusChip";

// The narrowest window, at normal text size, in which the chip fits beside the text.
const MIN_INLINE_WIDTH = 300;

interface LeaveRequestRowProps {
  request: LocalLeaveRequest;
  now: string;
}

export function LeaveRequestRow({ request, now }: LeaveRequestRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isChipInline = width >= MIN_INLINE_WIDTH * fontScale;
  const chip = <LeaveStatusChip request={request} />;
  const description = describeRequest(request, now);
  const officeText = request.rejection?.message ?? (request.reply && `“${request.reply}”`);
  return (
    <>
      <Row
        title={LEAVE_TYPE_LABELS[request.type]}
        subtitle={officeText ? `${description}\n${officeText}` : description}
        trailing={isChipInline ? chip : undefined}
        onPress={() => router.navigate(`/leave/${request.id}`)}
      />
      {!isChipInline && <View style={styles.chipRow}>{chip}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  chipRow: { flexDirection: "row", paddingHorizontal: PAGE_MARGIN, paddingBottom: GAP },
});
