import { Button } from "@mantine/core";
import { ArchiveIcon, HardDrivesIcon, PlugsIcon } from "@phosphor-icons/react";
import { type ReactNode, useState } from "react";

import type { Schemas } from "../api/types";
import { EmptyState } from "../ui/EmptyState";
import { formatDateTime } from "../ui/formats";
import { Row, RowGroup } from "../ui/RowGroup";
import { describeBackup } from "./describeBackup";
import { RestoreModal } from "./RestoreModal";

function NoBackupsState({ errorMessage }: { errorMessage: string | null }): ReactNode {
  return errorMessage === null ? (
    <EmptyState
      icon={HardDrivesIcon}
      title="No backups here yet"
      message="The first daily backup starts in a minute. It holds your records, photos, dockets and phone pairings."
    />
  ) : (
    <EmptyState
      icon={PlugsIcon}
      tone="warning"
      title="Can’t read your backups"
      message={errorMessage}
    />
  );
}

export function BackupList({ list }: { list: Schemas["BackupList"] }): ReactNode {
  const [selectedBackup, setSelectedBackup] = useState<Schemas["Backup"] | null>(null);
  return (
    <>
      {list.backups.length === 0 ? (
        <NoBackupsState errorMessage={list.errorMessage} />
      ) : (
        <RowGroup label="Backups">
          {list.backups.map((backup) => (
            <Row
              key={backup.directory}
              icon={ArchiveIcon}
              title={formatDateTime(backup.createdAt)}
              subtitle={describeBackup(backup)}
            >
              <Button
                variant="default"
                size="sm"
                aria-label={`Restore ${formatDateTime(backup.createdAt)}`}
                onClick={() => setSelectedBackup(backup)}
              >
                Restore
              </Button>
            </Row>
          ))}
        </RowGroup>
      )}
      {selectedBackup && (
        <RestoreModal backup={selectedBackup} onClose={() => setSelectedBackup(null)} />
      )}
    </>
  );
}
