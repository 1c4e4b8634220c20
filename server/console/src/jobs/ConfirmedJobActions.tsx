import { Button } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { confirmAction } from "../ui/confirmAction";
import { showError } from "../ui/notifications";
import { JobFormModal } from "./JobFormModal";

export function ConfirmedJobActions({ job }: { job: Schemas["Job"] }): ReactNode {
  const [isEditing, editModal] = useDisclosure();
  const updateStatus = api.useMutation("put", "/api/jobs/{id}/status", { onError: showError });

  function setStatus(status: Schemas["Job"]["status"]): void {
    updateStatus.mutate({ params: { path: { id: job.id } }, body: { status } });
  }

  function confirmClose(): void {
    confirmAction({
      title: `Close ${job.number}?`,
      message:
        "It leaves the job list on each phone at its next sync. Its hours are kept, and you can reopen it.",
      confirmLabel: "Close job",
      onConfirm: () => setStatus("closed"),
    });
  }

  return (
    <>
      <Button variant="default" onClick={editModal.open}>
        Edit
      </Button>
      {job.status === "open" ? (
        <Button variant="default" onClick={confirmClose}>
          Close job
        </Button>
      ) : (
        <Button variant="default" onClick={() => setStatus("open")}>
          Reopen job
        </Button>
      )}
      {isEditing && <JobFormModal job={job} onClose={editModal.close} />}
    </>
  );
}
