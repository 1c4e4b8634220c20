import { Button } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { ArchiveIcon, UserIcon } from "@phosphor-icons/react";
import { formatCents } from "@utebook/domain/money";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { confirmAction } from "../ui/confirmAction";
import { formatWeekday, joinDetails } from "../ui/formats";
import { showError } from "../ui/notifications";
import { Row } from "../ui/RowGroup";
import { WorkerFormModal } from "./WorkerFormModal";

export function WorkerRow({ worker }: { worker: Schemas["Worker"] }): ReactNode {
  const [isEditing, editModal] = useDisclosure();
  const updateWorker = api.useMutation("patch", "/api/workers/{id}", { onError: showError });
  const { displayName } = worker;
  const subtitle = joinDetails(
    `${formatCents(worker.payRateCents)} an hour`,
    `week starts ${formatWeekday(worker.weekStartsOn)}`,
  );

  function setArchived(isArchived: boolean): void {
    updateWorker.mutate({ params: { path: { id: worker.id } }, body: { isArchived } });
  }

  function confirmArchive(): void {
    confirmAction({
      title: `Archive ${displayName}?`,
      message:
        "Their phone stops syncing. Their timesheets are kept, and you can restore them at any time.",
      confirmLabel: "Archive",
      tone: "danger",
      onConfirm: () => setArchived(true),
    });
  }

  if (worker.isArchived) {
    return (
      <Row icon={ArchiveIcon} title={displayName} subtitle={subtitle}>
        <Button
          variant="default"
          aria-label={`Restore ${displayName}`}
          loading={updateWorker.isPending}
          onClick={() => setArchived(false)}
        >
          Restore
        </Button>
      </Row>
    );
  }
  return (
    <Row icon={UserIcon} title={displayName} subtitle={subtitle}>
      <Button
        variant="subtle"
        aria-label={`Archive ${displayName}`}
        loading={updateWorker.isPending}
        onClick={confirmArchive}
      >
        Archive
      </Button>
      <Button variant="default" aria-label={`Edit ${displayName}`} onClick={editModal.open}>
        Edit
      </Button>
      {isEditing && <WorkerFormModal worker={worker} onClose={editModal.close} />}
    </Row>
  );
}
