import { NativeSelect, SegmentedControl } from "@mantine/core";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { useLastSyncText } from "../phones/useLastSyncText";
import { showError } from "../ui/notifications";
import { QueryBoundary } from "../ui/QueryBoundary";
import { Row, RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { NoWorkersState } from "../workers/NoWorkersState";
import { useVehicleOptions } from "./useVehicleOptions";

const START_OPTIONS = [
  { value: "depot", label: "From depot" },
  { value: "home", label: "From home" },
];

function DriverRow({ driver }: { driver: Schemas["Driver"] }): ReactNode {
  const vehicleOptions = useVehicleOptions((vehicle) => !vehicle.isArchived);
  const lastSyncText = useLastSyncText(driver.id);
  const assignVehicle = api.useMutation("put", "/api/drivers/{id}", { onError: showError });
  const { vehicleId, startLocation } = assignVehicle.isPending
    ? assignVehicle.variables.body
    : driver;

  function saveAssignment(changes: Partial<Omit<Schemas["VehicleAssignment"], "id">>): void {
    const body = { vehicleId, startLocation, ...changes };
    assignVehicle.mutate({ params: { path: { id: driver.id } }, body });
  }

  return (
    <Row personName={driver.displayName} title={driver.displayName} subtitle={lastSyncText}>
      {vehicleId !== null && (
        <SegmentedControl
          aria-label={`${driver.displayName}’s start location`}
          data={START_OPTIONS}
          value={startLocation}
          onChange={(value) =>
            saveAssignment({ startLocation: value === "home" ? "home" : "depot" })
          }
        />
      )}
      <NativeSelect
        aria-label={`${driver.displayName}’s usual vehicle`}
        w={200}
        data={[{ value: "", label: "No usual vehicle" }, ...vehicleOptions]}
        value={vehicleId ?? ""}
        onChange={(event) => saveAssignment({ vehicleId: event.currentTarget.value || null })}
      />
    </Row>
  );
}

export function DriverList(): ReactNode {
  const driversQuery = api.useQuery("get", "/api/drivers");
  return (
    <Section title="Drivers" detail="Trips are suggested to workers who have a usual vehicle">
      <QueryBoundary query={driversQuery}>
        {(drivers) =>
          drivers.length === 0 ? (
            <NoWorkersState message="Then choose who drives each vehicle." />
          ) : (
            <RowGroup label="Drivers">
              {drivers.map((driver) => (
                <DriverRow key={driver.id} driver={driver} />
              ))}
            </RowGroup>
          )
        }
      </QueryBoundary>
    </Section>
  );
}
