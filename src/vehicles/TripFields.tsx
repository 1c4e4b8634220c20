import { isHomeRoute } from "@utebook/domain/tripLegs";
import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";

import { type Trip, vehicleEntity } from "../entities/vehicles";
import { useRecords } from "../session/useRecords";
import { FormTextField } from "../ui/FormTextField";
import { SegmentedControl } from "../ui/SegmentedControl";
import { type Option, SelectField } from "../ui/SelectField";
import { Text } from "../ui/Text";
import type { TripDraft } from "./tripDraft";
import { listVehicleOptions } from "./vehicleSelection";

interface TripFieldsProps {
  trip: Trip;
  control: Control<TripDraft>;
}

const USE_OPTIONS: Option<TripDraft["decision"]>[] = [
  { label: "Business", value: "business" },
  { label: "Private", value: "private" },
];

/** What the worker decides about any trip, suggested or added. */
export function TripFields({ trip, control }: TripFieldsProps): ReactNode {
  const vehicleOptions = listVehicleOptions(useRecords(vehicleEntity), trip.vehicleId);
  const decisionField = useController({ control, name: "decision" }).field;
  const vehicleField = useController({ control, name: "vehicleId" }).field;
  return (
    <>
      <SegmentedControl
        label="Type of trip"
        options={USE_OPTIONS}
        value={decisionField.value}
        onChange={decisionField.onChange}
      />
      {isHomeRoute(trip) && (
        <Text variant="secondary" color="muted">
          Driving between home and work is usually private, unless you must carry bulky tools or
          work at several sites a day.
        </Text>
      )}
      <FormTextField
        control={control}
        name="purpose"
        label="Purpose"
        placeholder={decisionField.value === "business" ? "What was it for?" : "Optional"}
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="km"
        label="Distance (km)"
        inputMode="decimal"
        autoComplete="off"
        selectTextOnFocus
      />
      {vehicleOptions.length > 1 && (
        <SelectField
          label="Driven in"
          options={vehicleOptions}
          value={vehicleField.value}
          onChange={vehicleField.onChange}
        />
      )}
    </>
  );
}
