import { formatLeaveCentihours, LEAVE_TYPE_LABELS } from "@utebook/domain/leave";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useCurrentTime } from "../device/useCurrentTime";
import { leaveRequestEntity } from "../entities/leave";
import { RejectionBanner } from "../session/RejectionBanner";
import { SyncRefreshControl } from "../session/SyncRefreshControl";
import { useRecordMap } from "../session/useRecords";
import { SummaryCard } from "../ui/Card";
import { formatShortDate } from "../ui/dateFormats";
import { StackHeader } from "../ui/Header";
import { LargeFigure } from "../ui/LargeFigure";
import { layout } from "../ui/layout";
import { MissingRecordScreen } from "../ui/MissingRecordScreen";
import { NoteSection } from "../ui/NoteSection";
import { RowGroup } from "../ui/Row";
import { Screen, ScrollBody } from "../ui/Screen";
import { SectionLabel } from "../ui/SectionLabel";
import { Text } from "../ui/Text";
import { describePeriod, formatLeaveDate } from "./leaveLabels";
import { LeaveStatusChip } from "./LeaveStatusChip";
import { ValueRow } from "./ValueRow";
import { WithdrawButton } from "./WithdrawButton";

export function LeaveRequestScreen(): ReactNode {
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const request = useRecordMap(leaveRequestEntity).get(requestId);
  const now = useCurrentTime();
  if (!request) {
    return <MissingRecordScreen noun="Request" />;
  }
  const { fromDate, toDate, decidedAt } = request;
  return (
    <Screen
      header={<StackHeader title={LEAVE_TYPE_LABELS[request.type]} />}
      footer={request.status === "sent" && <WithdrawButton requestId={request.id} />}
    >
      <ScrollBody refreshControl={<SyncRefreshControl />}>
        <RejectionBanner rejection={request.rejection} />
        <SummaryCard>
          <View style={layout.row}>
            <Text color="muted" style={layout.fill}>
              {describePeriod(request, now)}
            </Text>
            <LeaveStatusChip request={request} />
          </View>
          <LargeFigure value={formatLeaveCentihours(request.centihours)} unit="h" />
        </SummaryCard>
        <NoteSection title="Office’s reply" text={request.reply} />
        <SectionLabel title="Dates" />
        <RowGroup>
          {fromDate !== null && <ValueRow label="First day" value={formatShortDate(fromDate)} />}
          {toDate !== null && <ValueRow label="Last day" value={formatShortDate(toDate)} />}
          <ValueRow label="Requested" value={formatLeaveDate(request.requestedAt, now)} />
          {decidedAt !== null && (
            <ValueRow label="Answered" value={formatLeaveDate(decidedAt, now)} />
          )}
        </RowGroup>
        <NoteSection title="Your note" text={request.note} />
      </ScrollBody>
    </Screen>
  );
}
