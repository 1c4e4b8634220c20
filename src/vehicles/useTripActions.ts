import { formatCount } from "@utebook/domain/textFormats";
import { isTripSuggested } from "@utebook/domain/trips";

import { type Trip, tripEntity } from "../entities/vehicles";
import { useSession } from "../session/contexts";
import { useUndoableAction } from "../ui/useUndoableAction";

/** Each action offers Undo, and resolves to whether it was saved. */
interface TripActions {
  saveTrip: (trip: Trip, message: string) => Promise<boolean>;
  confirmBusinessTrips: (trips: Trip[]) => Promise<boolean>;
  /** Deletes an added trip. A suggested one is kept as rejected, so that it is not suggested again. */
  removeTrip: (trip: Trip) => Promise<boolean>;
}

export function useTripActions(): TripActions {
  const { records } = useSession();
  const runUndoableAction = useUndoableAction();

  /** Returns a function that puts `trips` back as they are stored now, and deletes any new one. */
  function createUndo(trips: Trip[]): () => Promise<void> {
    const storedTrips = records.getView(tripEntity).getValue();
    return async () => {
      for (const { id } of trips) {
        const storedTrip = storedTrips.get(id);
        if (storedTrip) {
          await records.saveRecord(tripEntity, storedTrip);
        } else {
          await records.deleteRecord(tripEntity, id);
        }
      }
    };
  }

  async function writeTrips(trips: Trip[]): Promise<void> {
    for (const trip of trips) {
      await records.saveRecord(tripEntity, trip);
    }
  }

  function saveTrips(trips: Trip[], message: string): Promise<boolean> {
    return runUndoableAction({ message, run: () => writeTrips(trips), undo: createUndo(trips) });
  }

  function deleteTrip(trip: Trip): Promise<boolean> {
    return runUndoableAction({
      message: "Trip deleted",
      run: () => records.deleteRecord(tripEntity, trip.id),
      undo: createUndo([trip]),
    });
  }

  return {
    saveTrip: (trip, message) => saveTrips([trip], message),
    confirmBusinessTrips: (trips) =>
      saveTrips(
        trips.map((trip) => ({ ...trip, decision: "business" })),
        `${formatCount(trips.length, "trip")} confirmed`,
      ),
    removeTrip: (trip) =>
      isTripSuggested(trip)
        ? saveTrips([{ ...trip, decision: "rejected" }], "Trip rejected")
        : deleteTrip(trip),
  };
}
