import { isTripSuggested } from "@utebook/domain/trips";

import { type Trip, tripEntity } from "../entities/vehicles";
import { useSession } from "../session/contexts";
import { useToast } from "../ui/Toast";
import { useAction } from "../ui/useAction";

/** Each action offers Undo, and resolves to whether it was saved. */
interface TripActions {
  saveTrip: (trip: Trip, message: string) => Promise<boolean>;
  /** Deletes an added trip. A suggested one is kept as rejected, so that it is not suggested again. */
  removeTrip: (trip: Trip) => Promise<boolean>;
}

export function useTripActions(): TripActions {
  const { records } = useSession();
  const runAction = useAction();
  const showToast = useToast();

  function writeTrip(tripId: string, trip: Trip | undefined): Promise<boolean> {
    return runAction(() =>
      trip ? records.saveRecord(tripEntity, trip) : records.deleteRecord(tripEntity, tripId),
    );
  }

  async function changeTrip(
    tripId: string,
    trip: Trip | undefined,
    message: string,
  ): Promise<boolean> {
    const previousTrip = records.findRecord(tripEntity, tripId);
    const isSaved = await writeTrip(tripId, trip);
    if (isSaved) {
      showToast({
        message,
        action: { label: "Undo", onPress: () => writeTrip(tripId, previousTrip) },
      });
    }
    return isSaved;
  }

  return {
    saveTrip: (trip, message) => changeTrip(trip.id, trip, message),
    removeTrip: (trip) =>
      isTripSuggested(trip)
        ? changeTrip(trip.id, { ...trip, decision: "rejected" }, "Trip rejected")
        : changeTrip(trip.id, undefined, "Trip deleted"),
  };
}
