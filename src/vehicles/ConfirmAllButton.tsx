import { formatKm } from "@utebook/domain/odometer";
import { formatCount, joinDetails } from "@utebook/domain/textFormats";
import { sumTripKm } from "@utebook/domain/trips";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactNode } from "react";

import type { Trip } from "../entities/vehicles";
import { Button } from "../ui/Button";
import { formatDateRange } from "../ui/dateFormats";
import { usePrompt } from "../ui/PromptProvider";
import { canConfirmInBulk } from "./pendingTripList";
import { useTripActions } from "./useTripActions";
import { useVehicle } from "./useVehicleRecords";

interface ConfirmAllButtonProps {
  /** Latest day first. */
  pendingTrips: Trip[];
  vehicleId: string;
}

const EXCLUSION_NOTE = "Trips to or from home, with no km or in another vehicle stay in the list.";

/** Asks first, because it also confirms trips that the list has not shown. */
export function ConfirmAllButton({ pendingTrips, vehicleId }: ConfirmAllButtonProps): ReactNode {
  const vehicle = useVehicle(vehicleId);
  const { confirmBusinessTrips } = useTripActions();
  const showPrompt = usePrompt();
  const trips = pendingTrips.filter((trip) => canConfirmInBulk(trip, vehicleId));
  const [latestTrip, ...earlierTrips] = trips;
  const earliestTrip = earlierTrips.at(-1);
  if (!latestTrip || !earliestTrip) {
    return null;
  }

  const countText = formatCount(trips.length, "trip");
  const summary = joinDetails(
    formatDateRange(earliestTrip.date, latestTrip.date),
    vehicle?.model,
    formatKm(sumTripKm(trips, "pending")),
  );

  function askToConfirm(): void {
    showPrompt({
      title: `Confirm ${countText} as business?`,
      message: trips.length < pendingTrips.length ? `${summary}\n\n${EXCLUSION_NOTE}` : summary,
      actions: [
        { label: `Confirm ${countText}`, onPress: () => confirmBusinessTrips(trips) },
        { label: "Check each one", variant: "plain" },
      ],
    });
  }

  return (
    <Button
      label="Confirm all"
      variant="secondary"
      size="compact"
      icon={CheckIcon}
      onPress={askToConfirm}
    />
  );
}
