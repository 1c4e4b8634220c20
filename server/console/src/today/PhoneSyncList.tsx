import { CloudCheckIcon, CloudSlashIcon, DeviceMobileIcon } from "@phosphor-icons/react";
import { joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { UnpairedWorkerRow } from "../phones/UnpairedWorkerRow";
import { useUnpairedWorkers } from "../phones/useUnpairedWorkers";
import { isSyncRecent } from "../timesheets/syncAge";
import { formatLastSync } from "../ui/formats";
import { Row, RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";

function PhoneSyncRow({ phone, now }: { phone: Schemas["Phone"]; now: Date }): ReactNode {
  const { workerName, deviceName, lastSyncAt } = phone;
  const isRecent = lastSyncAt !== null && isSyncRecent(lastSyncAt, now);
  return (
    <Row
      icon={isRecent ? CloudCheckIcon : CloudSlashIcon}
      iconTone={isRecent ? "success" : "neutral"}
      title={workerName}
      subtitle={joinDetails(formatLastSync(lastSyncAt, now), deviceName)}
    />
  );
}

export function PhoneSyncList({
  phones,
  now,
}: {
  phones: Schemas["Phone"][];
  now: Date;
}): ReactNode {
  const unpairedWorkers = useUnpairedWorkers();
  return (
    <Section title="Phones">
      <RowGroup label="Phones">
        {phones.map((phone) => (
          <PhoneSyncRow key={phone.id} phone={phone} now={now} />
        ))}
        {unpairedWorkers.map((worker) => (
          <UnpairedWorkerRow key={worker.id} worker={worker} />
        ))}
        {phones.length === 0 && unpairedWorkers.length === 0 && (
          <Row
            icon={DeviceMobileIcon}
            title="No phones paired"
            subtitle="Each phone’s last sync shows up here."
          />
        )}
      </RowGroup>
    </Section>
  );
}
