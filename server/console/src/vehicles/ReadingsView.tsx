import { Button, Pagination, Table, VisuallyHidden } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { GaugeIcon, PlusIcon } from "@phosphor-icons/react";
import { keepPreviousData } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { EmptyState } from "../ui/EmptyState";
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
    <TableCard label="Odometer readings" minWidth={820}>
      <Table.Thead>
        <Table.Tr>
          <Table.Th>When</Table.Th>
          <Table.Th>Odometer</Table.Th>
          <Table.Th>Logged by</Table.Th>
          <Table.Th w="24%">Note</Table.Th>
          <Table.Th>Photo</Table.Th>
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
      {({ readings, page, pageCount }) => (
        <>
          <Button ml="auto" leftSection={<PlusIcon weight="bold" />} onClick={addModal.open}>
            Add a reading
          </Button>

          <ReadingTable readings={readings} />
          <Pagination total={pageCount} value={page} onChange={setRequestedPage} />
          {isAdding && <ReadingFormModal vehicleId={vehicleId} onClose={addModal.close} />}
        </>
      )}
    </QueryBoundary>
  );
}
