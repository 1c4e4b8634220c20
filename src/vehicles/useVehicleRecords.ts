import { sortReadings } from "@utebook/domain/odometer";
import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";

import {
  type LocalReading,
  readingEntity,
  type Vehicle,
  vehicleEntity,
} from "../entities/vehicles";
import { useRecordMap, useRecords } from "../session/useRecords";

export function useVehicle(vehicleId: string): Vehicle | undefined {
  return useRecordMap(vehicleEntity).get(vehicleId);
}

/** Returns the vehicle named by the route's `vehicleId` parameter. */
export function useRouteVehicle(): Vehicle | undefined {
  return useVehicle(useLocalSearchParams<{ vehicleId: string }>().vehicleId);
}

/** Returns every driver's readings of a vehicle, in time order. */
export function useReadings(vehicleId: string): LocalReading[] {
  const readings = useRecords(readingEntity);
  return useMemo(
    () => sortReadings(readings.filter((reading) => reading.vehicleId === vehicleId)),
    [readings, vehicleId],
  );
}
