import { Button, Group, Table, Text, VisuallyHidden } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { GaugeIcon, PlusIcon } from "@phosphor-icons/react";
import { keepPreviousData } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { EmptyState } from "../ui/EmptyState";
import { PageFooter } from "../ui/PageFooter";
import { QueryBoundary } from "../ui/QueryBoundary";
import { TableCard } from "../ui/TableCard";
import { ReadingFormModal } from "./ReadingFormModal";
import { ReadingRow } from "./ReadingRow";

function ReadingTable({ readings }: { readings: Schemas["ListedOdometerReading"][] }): ReactNode {
  if (readings.length === 0) {
    return (
      <EmptyState
        icon={GaugeIcon}
        title="No readings yet"
        message="Drivers log the odometer on their phones. You can also add a reading here."
      />
    );
  }
  return (
    <TableCard label="Odometer readings">
      <Table.Thead>
        <Table.Tr>
          <Table.Th>Odometer</Table.Th>
          <Table.Th>Logged</Table.Th>
          <Table.Th w="32%">Note and photo</Table.Th>
          <Table.Th>
            <VisuallyHidden>Actions</VisuallyHidden>
          </Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {readings.map((reading) => (
          <ReadingRow key={reading.id} reading={reading} />
        ))}
      </Table.Tbody>
    </TableCard>
  );
}

export function ReadingsView({ vehicleId }: { vehicleId: string }): ReactNode {
  const [requestedPage, setRequestedPage] = useState(1);
  const [isAdding, addModal] = useDisclosure();
  const readingsQuery = api.useQuery(
    "get",
    "/api/vehicles/{id}/readings",
    { params: { path: { id: vehicleId }, query: { page: requestedPage } } },
    { placeholderData: keepPreviousData },
  );
  return (
    <QueryBoundary query={readingsQuery}>
      {({ readings, ...pageInfo }) => (
        <>
          <Group justify="space-between">
            <Text c="dimmed">Every driver’s readings, newest first.</Text>
            <Button leftSection={<PlusIcon weight="bold" />} onClick={addModal.open}>
              Add a reading
            </Button>
          </Group>
          <ReadingTable readings={readings} />
          <PageFooter pageInfo={pageInfo} noun="reading" onPageChange={setRequestedPage} />
          {isAdding && <ReadingFormModal vehicleId={vehicleId} onClose={addModal.close} />}
        </>
      )}
    </QueryBoundary>
  );
}
