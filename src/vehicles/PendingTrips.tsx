import { formatCount } from "@utebook/domain/textFormats";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { PathIcon } from "phosphor-react-native/src/icons/Path";
import { type ReactNode, useMemo, useState } from "react";

import { type Trip, tripEntity, type Vehicle } from "../entities/vehicles";
import { useRecords } from "../session/useRecords";
import { Button } from "../ui/Button";
import { IconTile } from "../ui/IconTile";
import { Row, RowGroup } from "../ui/Row";
import { SectionLabel } from "../ui/SectionLabel";
import { useTapGuard } from "../ui/useTapGuard";
import { ConfirmTripSheet } from "./ConfirmTripSheet";
import { PendingTripCard } from "./PendingTripCard";
import { listPendingTrips } from "./pendingTripList";
import { useConfirmAllAction } from "./useConfirmAllAction";
import { useTripActions } from "./useTripActions";

interface PendingTripsProps {
  selectedVehicle: Vehicle | undefined;
  hasUsualVehicle: boolean;
}

// Few at first, so that the log book stays within reach beneath a long backlog.
const INITIAL_TRIP_COUNT = 4;
const PAGE_SIZE = 10;

function NoPendingTrips({ hasUsualVehicle }: { hasUsualVehicle: boolean }): ReactNode {
  return (
    <RowGroup>
      {hasUsualVehicle ? (
        <Row
          title="No trips to confirm"
          subtitle="The office suggests trips from your shifts."
          leading={<IconTile icon={CheckCircleIcon} color="success" />}
        />
      ) : (
        <Row
          title="No suggested trips"
          subtitle="Ask the office to set your usual vehicle, and your shifts turn into trips."
          leading={<IconTile icon={PathIcon} />}
        />
      )}
    </RowGroup>
  );
}

export function PendingTrips({ selectedVehicle, hasUsualVehicle }: PendingTripsProps): ReactNode {
  const allTrips = useRecords(tripEntity);
  const trips = useMemo(() => listPendingTrips(allTrips), [allTrips]);
  const { removeTrip } = useTripActions();
  const confirmAllAction = useConfirmAllAction(trips, selectedVehicle);
  // The next card moves under the finger, so a double tap would otherwise reject two trips.
  const guardTap = useTapGuard();
  const [visibleCount, setVisibleCount] = useState(INITIAL_TRIP_COUNT);
  // The trip outlives the open state, which keeps the sheet's text if it is swiped away by mistake.
  const [sheet, setSheet] = useState<{ trip: Trip; isOpen: boolean } | null>(null);
  const nextPageCount = Math.min(PAGE_SIZE, trips.length - visibleCount);

  function closeSheet(trip: Trip): void {
    setSheet((current) => (current?.trip.id === trip.id ? { trip, isOpen: false } : current));
  }

  return (
    <>
      {trips.length > 0 && (
        <SectionLabel
          title="Trips to confirm"
          detail={String(trips.length)}
          action={confirmAllAction}
        />
      )}
      {trips.length === 0 && selectedVehicle && (
        <NoPendingTrips hasUsualVehicle={hasUsualVehicle} />
      )}
      {trips.slice(0, visibleCount).map((trip) => (
        <PendingTripCard
          key={trip.id}
          trip={trip}
          isVehicleShown={trip.vehicleId !== selectedVehicle?.id}
          onConfirm={() => setSheet({ trip, isOpen: true })}
          onReject={() => guardTap(() => removeTrip(trip))}
        />
      ))}
      {nextPageCount > 0 && (
        <Button
          label={`Show ${formatCount(nextPageCount, "more trip")}`}
          variant="plain"
          size="compact"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {sheet && (
        <ConfirmTripSheet key={sheet.trip.id} {...sheet} onClose={() => closeSheet(sheet.trip)} />
      )}
    </>
  );
}
