import { getLocalDate } from "@utebook/domain/localDate";
import { type ReactNode } from "react";

import { useServices } from "../device/ServicesContext";
import { useNewRecordId } from "../device/useNewRecordId";
import type { Trip } from "../entities/vehicles";
import { useSession } from "../session/contexts";
import { MissingRecordScreen } from "../ui/MissingRecordScreen";
import { TripForm } from "./TripForm";
import { useRouteVehicle } from "./useVehicleRecords";

export function NewTripScreen(): ReactNode {
  const { clock } = useServices();
  const { workerId } = useSession();
  const vehicle = useRouteVehicle();
  const id = useNewRecordId();
  if (!vehicle) {
    return <MissingRecordScreen noun="Vehicle" />;
  }
  const trip: Trip = {
    id,
    workerId,
    vehicleId: vehicle.id,
    date: getLocalDate(new Date(clock.getCurrentTime())),
    legIndex: null,
    fromLocationId: null,
    toLocationId: null,
    fromLabel: "",
    toLabel: "",
    km: null,
    decision: "business",
    purpose: "",
  };
  return <TripForm trip={trip} />;
}
