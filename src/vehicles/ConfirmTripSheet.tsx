import { zodResolver } from "@hookform/resolvers/zod";
import { joinDetails } from "@utebook/domain/textFormats";
import { formatRoute } from "@utebook/domain/trips";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Keyboard } from "react-native";

import { useErrorHaptic } from "../device/useErrorHaptic";
import type { Trip } from "../entities/vehicles";
import { Button } from "../ui/Button";
import { formatLongDate } from "../ui/dateFormats";
import { FieldError } from "../ui/Field";
import { Sheet } from "../ui/Sheet";
import { applyTripDraft, createTripDraft, type TripDraft, tripDraftSchema } from "./tripDraft";
import { TripFields } from "./TripFields";
import { useTripActions } from "./useTripActions";
import { useVehicle } from "./useVehicleRecords";

interface ConfirmTripSheetProps {
  trip: Trip;
  isOpen: boolean;
  onClose: () => void;
}

export function ConfirmTripSheet({ trip, isOpen, onClose }: ConfirmTripSheetProps): ReactNode {
  const playErrorHaptic = useErrorHaptic();
  const { saveTrip } = useTripActions();
  const form = useForm({
    values: createTripDraft(trip),
    resolver: zodResolver(tripDraftSchema),
    mode: "onTouched",
  });
  const vehicle = useVehicle(form.watch("vehicleId"));

  async function confirmTrip(draft: TripDraft): Promise<void> {
    if (await saveTrip(applyTripDraft(trip, draft), "Trip confirmed")) {
      Keyboard.dismiss();
      onClose();
    } else {
      // The sheet covers the toast that reports the failure.
      form.setError("root", { message: "That didn’t save. Try again." });
    }
  }

  return (
    <Sheet
      title={formatRoute(trip)}
      subtitle={joinDetails(formatLongDate(trip.date), vehicle?.model)}
      isOpen={isOpen}
      onClose={onClose}
    >
      <TripFields trip={trip} control={form.control} />
      <FieldError error={form.formState.errors.root?.message} />
      <Button
        label="Confirm trip"
        size="large"
        isBusy={form.formState.isSubmitting}
        onPress={form.handleSubmit(confirmTrip, playErrorHaptic)}
      />
    </Sheet>
  );
}
