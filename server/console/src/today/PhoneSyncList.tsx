import { Stack } from "@mantine/core";
import { CloudCheckIcon, CloudSlashIcon, DeviceMobileIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { isSyncRecent } from "../timesheets/timesheetSummary";
import { formatRelativeTime } from "../ui/formats";
import { Row, RowGroup } from "../ui/RowGroup";
import { SectionLabel } from "../ui/SectionLabel";
import { StatusChip } from "../ui/StatusChip";
import { UnpairedWorkersNotice } from "../workers/UnpairedWorkersNotice";

function SyncChip({ lastSyncAt, now }: { lastSyncAt: string | null; now: Date }): ReactNode {
  if (lastSyncAt === null) {
    return <StatusChip tone="neutral" icon={CloudSlashIcon} label="Not synced yet" />;
  }
  const label = `Synced ${formatRelativeTime(lastSyncAt, now)}`;
  return isSyncRecent(lastSyncAt, now) ? (
    <StatusChip tone="success" icon={CloudCheckIcon} label={label} />
  ) : (
    <StatusChip tone="neutral" icon={CloudSlashIcon} label={label} />
  );
}

export function PhoneSyncList({
  phones,
  now,
}: {
  phones: Schemas["Phone"][];
  now: Date;
}): ReactNode {
  return (
    <Stack component="section" gap={8}>
      <SectionLabel>Phones</SectionLabel>
      <RowGroup label="Phones">
        {phones.map(({ id, workerName, deviceName, lastSyncAt }) => (
          <Row key={id} icon={DeviceMobileIcon} title={workerName} subtitle={deviceName}>
            <SyncChip lastSyncAt={lastSyncAt} now={now} />
          </Row>
        ))}
        {phones.length === 0 && (
          <Row
            icon={DeviceMobileIcon}
            title="No phones paired"
            subtitle="Each phone’s last sync shows up here."
          />
        )}
      </RowGroup>
      {phones.length > 0 && <UnpairedWorkersNotice />}
    </Stack>
  );
}
