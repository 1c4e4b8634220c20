import { Button, Group, Table, Text } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { WarningIcon } from "@phosphor-icons/react";
import { formatKm } from "@utebook/domain/odometer";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { Caption } from "../ui/Caption";
import { confirmAction } from "../ui/confirmAction";
import { formatDate, formatTime } from "../ui/formats";
import { showError } from "../ui/notifications";
import { PhotoThumbnail } from "../ui/PhotoThumbnail";
import { StatusChip } from "../ui/StatusChip";
import { useWorkerName } from "../workers/useWorkerName";
import { ReadingFormModal } from "./ReadingFormModal";

interface ReadingProps {
  reading: Schemas["ListedOdometerReading"];
}

function ReadingPhoto({ reading: { km, photoId, photoUrl } }: ReadingProps): ReactNode {
  if (photoUrl === null) {
    return photoId !== null && <Caption>Still on the phone</Caption>;
  }
  return <PhotoThumbnail url={photoUrl} description={`Odometer at ${formatKm(km)}`} />;
}

export function ReadingRow({ reading }: ReadingProps): ReactNode {
  const workerName = useWorkerName(reading.workerId);
  const [isCorrecting, correctModal] = useDisclosure();
  const deleteReading = api.useMutation("delete", "/api/odometer-readings/{id}", {
    onError: showError,
  });
  const kmText = formatKm(reading.km);

  function confirmDelete(): void {
    confirmAction({
      title: `Delete the reading of ${kmText}?`,
      message: "It comes out of the log book here and on the phones.",
      confirmLabel: "Delete",
      tone: "danger",
      onConfirm: () => deleteReading.mutate({ params: { path: { id: reading.id } } }),
    });
  }

  return (
    <Table.Tr>
      <Table.Th scope="row" data-wrap="never">
        {kmText}
      </Table.Th>
      <Table.Td>
        {formatDate(reading.date)}, {formatTime(reading.at)}
        <Caption>{reading.workerId === null ? "The office" : workerName}</Caption>
      </Table.Td>
      <Table.Td data-wrap="anywhere">
        <Group gap={8}>
          <ReadingPhoto reading={reading} />
          {reading.isLower && (
            <StatusChip tone="warning" icon={WarningIcon} label="Odometer went down" />
          )}
          <Text size="sm">{reading.note}</Text>
        </Group>
      </Table.Td>
      <Table.Td>
        <Group gap={8} justify="flex-end" wrap="nowrap">
          <Button
            variant="subtle"
            size="sm"
            aria-label={`Delete ${kmText}`}
            onClick={confirmDelete}
          >
            Delete
          </Button>
          <Button
            variant="default"
            size="sm"
            aria-label={`Correct ${kmText}`}
            onClick={correctModal.open}
          >
            Correct
          </Button>
        </Group>
        {isCorrecting && (
          <ReadingFormModal
            vehicleId={reading.vehicleId}
            reading={reading}
            onClose={correctModal.close}
          />
        )}
      </Table.Td>
    </Table.Tr>
  );
}
