import { Button } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { formatVehicleName } from "@utebook/domain/vehicles";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { confirmAction } from "../ui/confirmAction";
import { showError } from "../ui/notifications";
import { MergeVehicleModal } from "./MergeVehicleModal";
import { VehicleFormModal } from "./VehicleFormModal";

interface VehicleActionsProps {
  vehicle: Schemas["Vehicle"];
  size?: "sm" | "md";
}

function ArchiveButton({ vehicle, size }: VehicleActionsProps): ReactNode {
  const setArchived = api.useMutation("put", "/api/vehicles/{id}/archived", { onError: showError });
  const label = vehicle.isArchived ? "Restore" : "Archive";
  const fullLabel = `${label} ${formatVehicleName(vehicle)}`;

  function toggleArchived(): void {
    const body = { isArchived: !vehicle.isArchived };
    setArchived.mutate({ params: { path: { id: vehicle.id } }, body });
  }

  function confirmArchive(): void {
    confirmAction({
      title: `${fullLabel}?`,
      message: "It leaves the phones and stops being anyone’s usual vehicle. Its log book is kept.",
      confirmLabel: "Archive",
      tone: "danger",
      onConfirm: toggleArchived,
    });
  }

  return (
    <Button
      size={size}
      variant="subtle"
      aria-label={fullLabel}
      loading={setArchived.isPending}
      onClick={vehicle.isArchived ? toggleArchived : confirmArchive}
    >
      {label}
    </Button>
  );
}

export function VehicleActions({ vehicle, size }: VehicleActionsProps): ReactNode {
  const [isEditing, editModal] = useDisclosure();
  const [isMerging, mergeModal] = useDisclosure();
  return (
    <>
      {vehicle.isPlaceholder ? (
        <>
          <Button size={size} variant="subtle" onClick={mergeModal.open}>
            Merge
          </Button>
          <Button size={size} variant="default" onClick={editModal.open}>
            Add details
          </Button>
        </>
      ) : (
        <>
          <ArchiveButton size={size} vehicle={vehicle} />
          <Button
            size={size}
            variant="default"
            aria-label={`Edit ${formatVehicleName(vehicle)}`}
            onClick={editModal.open}
          >
            Edit
          </Button>
        </>
      )}
      {isEditing && <VehicleFormModal vehicle={vehicle} onClose={editModal.close} />}
      {isMerging && <MergeVehicleModal vehicleId={vehicle.id} onClose={mergeModal.close} />}
    </>
  );
}
