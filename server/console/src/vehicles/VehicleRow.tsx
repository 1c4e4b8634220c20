import { Button } from "@mantine/core";
import { VanIcon } from "@phosphor-icons/react";
import { formatKm } from "@utebook/domain/odometer";
import { formatVehicleName } from "@utebook/domain/vehicles";
import type { ReactNode } from "react";
import { Link } from "react-router";

import type { Schemas } from "../api/types";
import { formatRelativeTime } from "../ui/formats";
import { Row } from "../ui/RowGroup";
import { useCurrentTime } from "../ui/useCurrentTime";
import { VehicleActions } from "./VehicleActions";
import { VehicleStatusChip } from "./VehicleStatusChip";

export function VehicleRow({ vehicle }: { vehicle: Schemas["ListedVehicle"] }): ReactNode {
  const now = useCurrentTime();
  const name = formatVehicleName(vehicle);
  const { lastReading } = vehicle;
  const subtitle = lastReading
    ? `${formatKm(lastReading.km)}, read ${formatRelativeTime(lastReading.at, now)}`
    : "No readings yet";
  return (
    <Row icon={VanIcon} title={name} subtitle={subtitle}>
      <VehicleStatusChip vehicle={vehicle} />
      <VehicleActions vehicle={vehicle} size="sm" />
      <Button
        component={Link}
        to={`/vehicles/${vehicle.id}`}
        variant="default"
        size="sm"
        aria-label={`Log book for ${name}`}
      >
        Log book
      </Button>
    </Row>
  );
}
