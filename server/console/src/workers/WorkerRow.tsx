import { Button } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { ArchiveIcon, WarningIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";
import { Link } from "react-router";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { confirmAction } from "../ui/confirmAction";
import { showError } from "../ui/notifications";
import { Row } from "../ui/RowGroup";
import { StatusChip } from "../ui/StatusChip";
import { describeWorker } from "./describeWorker";
import { useBankAccountChanges } from "./useBankAccountChanges";
import { WorkerFormModal } from "./WorkerFormModal";

export function WorkerRow({ worker }: { worker: Schemas["Worker"] }): ReactNode {
  const [isEditing, editModal] = useDisclosure();
  const updateWorker = api.useMutation("patch", "/api/workers/{id}", { onError: showError });
  const { displayName } = worker;
  const hasBankAccountChange = useBankAccountChanges().some(
    ({ workerId }) => workerId === worker.id,
  );
  const subtitle = describeWorker(worker);
  const detailsButton = (
    <Button
      component={Link}
      to={`/workers/${worker.id}`}
      variant="default"
      size="sm"
      aria-label={`Details of ${displayName}`}
    >
      Details
    </Button>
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
          size="sm"
          aria-label={`Restore ${displayName}`}
          loading={updateWorker.isPending}
          onClick={() => setArchived(false)}
        >
          Restore
        </Button>
        {detailsButton}
      </Row>
    );
  }
  return (
    <Row personName={displayName} title={displayName} subtitle={subtitle}>
      {hasBankAccountChange && (
        <StatusChip tone="warning" icon={WarningIcon} label="Bank account changed" />
      )}
      <Button
        variant="subtle"
        size="sm"
        aria-label={`Archive ${displayName}`}
        loading={updateWorker.isPending}
        onClick={confirmArchive}
      >
        Archive
      </Button>
      <Button
        variant="default"
        size="sm"
        aria-label={`Edit ${displayName}`}
        onClick={editModal.open}
      >
        Edit
      </Button>
      {detailsButton}
      {isEditing && <WorkerFormModal worker={worker} onClose={editModal.close} />}
    </Row>
  );
}
