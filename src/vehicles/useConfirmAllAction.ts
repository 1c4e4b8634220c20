import { formatKm } from "@utebook/domain/odometer";
import { formatCount, joinDetails } from "@utebook/domain/textFormats";
import { sumTripKm } from "@utebook/domain/trips";

import type { Trip, Vehicle } from "../entities/vehicles";
import type { LabelledAction } from "../ui/Banner";
import { formatDateRange } from "../ui/dateFormats";
import { usePrompt } from "../ui/PromptProvider";
import { canConfirmInBulk } from "./pendingTripList";
import { useTripActions } from "./useTripActions";

const EXCLUSION_NOTE = "Trips to or from home, with no km or in another vehicle stay in the list.";

/**
 * Returns undefined unless it confirms two or more `pendingTrips`, given latest day first. The
 * action asks first, because it also confirms trips that the list has not shown.
 */
export function useConfirmAllAction(
  pendingTrips: Trip[],
  vehicle: Vehicle | undefined,
): LabelledAction | undefined {
  const { confirmBusinessTrips } = useTripActions();
  const showPrompt = usePrompt();
  const trips = pendingTrips.filter((trip) => vehicle && canConfirmInBulk(trip, vehicle.id));
  const [latestTrip, ...earlierTrips] = trips;
  const earliestTrip = earlierTrips.at(-1);
  if (!latestTrip || !earliestTrip) {
    return undefined;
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

  return { label: "Confirm all", onPress: askToConfirm };
}
