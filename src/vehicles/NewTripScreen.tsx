import { getLocalDate } from "@utebook/domain/localDate";
import { type ReactNode, useState } from "react";

import { useServices } from "../device/ServicesContext";
import type { Trip } from "../entities/vehicles";
import { useSession } from "../session/contexts";
import { MissingRecordScreen } from "../ui/MissingRecordScreen";
import { TripForm } from "./TripForm";
import { useVehicleParameter } from "./useVehicleRecords";

export function NewTripScreen(): ReactNode {
  const { clock, random } = useServices();
  const { workerId } = useSession();
  const vehicle = useVehicleParameter();
  const [id] = useState(() => random.createUuid());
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
