import { SegmentedControl } from "@mantine/core";
import { WarningIcon } from "@phosphor-icons/react";
import { joinDetails } from "@utebook/domain/textFormats";
import { formatVehicleName } from "@utebook/domain/vehicles";
import { type ReactNode, useState } from "react";
import { useParams } from "react-router";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { NotFoundPage } from "../ui/NotFoundPage";
import { Notice } from "../ui/Notice";
import { PageHeader } from "../ui/PageHeader";
import { QueryBoundary } from "../ui/QueryBoundary";
import { LogBookView } from "./LogBookView";
import { ReadingsView } from "./ReadingsView";
import { VehicleActions } from "./VehicleActions";
import { VehicleStatusChip } from "./VehicleStatusChip";

const VIEW_OPTIONS = [
  { value: "logBook", label: "Log book" },
  { value: "readings", label: "Readings" },
];

function VehicleContent({ vehicle }: { vehicle: Schemas["Vehicle"] }): ReactNode {
  const [view, setView] = useState("logBook");
  const businessName = api.useQuery("get", "/api/settings").data?.businessName ?? "";
  return (
    <>
      <PageHeader
        parentPath="/vehicles"
        title={formatVehicleName(vehicle)}
        subtitle={
          view === "logBook" ? joinDetails("Vehicle log book", businessName) : "Odometer readings"
        }
        status={<VehicleStatusChip vehicle={vehicle} />}
      >
        <VehicleActions vehicle={vehicle} />
        <SegmentedControl
          aria-label="View"
          data-print="hidden"
          data={VIEW_OPTIONS}
          value={view}
          onChange={setView}
        />
      </PageHeader>
      {vehicle.isPlaceholder && (
        <Notice tone="warning" icon={WarningIcon}>
          A phone sent records for a vehicle that isn’t in these books, which happens after a backup
          is restored. Add its details, or merge it into a vehicle you already have.
        </Notice>
      )}
      {view === "logBook" ? (
        <LogBookView vehicle={vehicle} />
      ) : (
        <ReadingsView vehicleId={vehicle.id} />
      )}
    </>
  );
}

export function VehiclePage(): ReactNode {
  const { id } = useParams();
  const vehiclesQuery = api.useQuery("get", "/api/vehicles");
  return (
    <QueryBoundary query={vehiclesQuery}>
      {(vehicles) => {
        const vehicle = vehicles.find((candidate) => candidate.id === id);
        return vehicle ? <VehicleContent key={id} vehicle={vehicle} /> : <NotFoundPage />;
      }}
    </QueryBoundary>
  );
}
