import { CloudCheckIcon, CloudSlashIcon, DeviceMobileIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { isSyncRecent } from "../timesheets/syncAge";
import { formatLastSync } from "../ui/formats";
import { Row, RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { StatusChip } from "../ui/StatusChip";
import { UnpairedWorkersNotice } from "../workers/UnpairedWorkersNotice";

function SyncChip({ lastSyncAt, now }: { lastSyncAt: string | null; now: Date }): ReactNode {
  const label = formatLastSync(lastSyncAt, now);
  return lastSyncAt !== null && isSyncRecent(lastSyncAt, now) ? (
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
    <Section title="Phones">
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
    </Section>
  );
}
