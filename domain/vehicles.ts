/** `Hilux · 1QZ 4KD` */
export function formatVehicleName(vehicle: { model: string; registration: string }): string {
  return [vehicle.model, vehicle.registration].filter(Boolean).join(" · ");
}
