import { Button } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { PlusIcon, VanIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { EmptyState } from "../ui/EmptyState";
import { PageHeader } from "../ui/PageHeader";
import { QueryBoundary } from "../ui/QueryBoundary";
import { RowSection } from "../ui/RowSection";
import { DriverList } from "./DriverList";
import { VehicleFormModal } from "./VehicleFormModal";
import { VehicleRow } from "./VehicleRow";

interface VehicleSectionProps {
  label: string;
  vehicles: Schemas["ListedVehicle"][];
}

function VehicleSection({ label, vehicles }: VehicleSectionProps): ReactNode {
  return (
    <RowSection label={label}>
      {vehicles.map((vehicle) => (
        <VehicleRow key={vehicle.id} vehicle={vehicle} />
      ))}
    </RowSection>
  );
}

export function VehiclesPage(): ReactNode {
  const vehiclesQuery = api.useQuery("get", "/api/vehicles");
  const [isAdding, addModal] = useDisclosure();
  return (
    <>
      <PageHeader title="Vehicles">
        <Button leftSection={<PlusIcon weight="bold" />} onClick={addModal.open}>
          Add a vehicle
        </Button>
      </PageHeader>
      <QueryBoundary query={vehiclesQuery}>
        {(vehicles) =>
          vehicles.length === 0 ? (
            <EmptyState
              icon={VanIcon}
              title="No vehicles yet"
              message="Add your utes and vans, then say who drives each. Their shifts become trips for the log book."
            >
              <Button variant="default" onClick={addModal.open}>
                Add your first vehicle
              </Button>
            </EmptyState>
          ) : (
            <>
              <VehicleSection
                label="Current vehicles"
                vehicles={vehicles.filter((vehicle) => !vehicle.isArchived)}
              />
              <DriverList />
              <VehicleSection
                label="Archived vehicles"
                vehicles={vehicles.filter((vehicle) => vehicle.isArchived)}
              />
            </>
          )
        }
      </QueryBoundary>
      {isAdding && <VehicleFormModal onClose={addModal.close} />}
    </>
  );
}
