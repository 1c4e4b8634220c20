import { Button, Grid } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { WarningCircleIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { formatRelativeTime } from "../ui/formats";
import { Notice } from "../ui/Notice";
import { showError, showSuccess } from "../ui/notifications";
import { PageHeader } from "../ui/PageHeader";
import { QueryBoundary } from "../ui/QueryBoundary";
import { BackupList } from "./BackupList";
import { LocationCard } from "./LocationCard";
import { RestoreModal } from "./RestoreModal";

function describeStatus({ isRunning, lastBackupAt }: Schemas["BackupStatus"]): string {
  if (isRunning) {
    return "Backing up now. You can keep working.";
  }
  return lastBackupAt ? `Last backed up ${formatRelativeTime(lastBackupAt)}` : "Not backed up yet";
}

/** The page's own notice reports a failed backup, and it goes away when one succeeds. */
function showUnexpectedError(error: Schemas["ErrorResponse"]): void {
  if (error.code !== "backupFailed") {
    showError(error);
  }
}

export function BackupsPage(): ReactNode {
  const [isRestoring, restoreModal] = useDisclosure();
  const { data: status } = api.useQuery("get", "/api/backups/status");
  const listQuery = api.useQuery("get", "/api/backups");
  const createBackup = api.useMutation("post", "/api/backups", {
    onSuccess: () => showSuccess("Backed up everything."),
    onError: showUnexpectedError,
  });
  return (
    <>
      <PageHeader title="Backups" subtitle={status && describeStatus(status)}>
        <Button variant="default" onClick={restoreModal.open}>
          Restore from another folder
        </Button>
        <Button
          loading={createBackup.isPending || status?.isRunning}
          onClick={() => createBackup.mutate({})}
        >
          Back up now
        </Button>
      </PageHeader>
      {status?.problem === "failed" && (
        <Notice tone="danger" icon={WarningCircleIcon} role="alert">
          The last backup failed. {status.failureMessage} Utebook Office keeps trying.
        </Notice>
      )}
      {status?.problem === "overdue" && (
        <Notice tone="warning" icon={WarningCircleIcon}>
          Your last backup is more than two days old. Backups run only while Utebook Office is
          running.
        </Notice>
      )}
      <QueryBoundary query={listQuery}>
        {(list) => (
          <Grid gutter="lg">
            <Grid.Col span={{ base: 12, md: 6.5 }}>
              <BackupList list={list} />
            </Grid.Col>
            <Grid.Col span={{ base: 12, md: 5.5 }}>
              {status && (
                <LocationCard
                  directory={status.directory}
                  isOnDataDrive={list.isOnDataDrive}
                  onChange={() => createBackup.mutate({})}
                />
              )}
            </Grid.Col>
          </Grid>
        )}
      </QueryBoundary>
      {isRestoring && <RestoreModal onClose={restoreModal.close} />}
    </>
  );
}
