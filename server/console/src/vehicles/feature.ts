import { VanIcon } from "@phosphor-icons/react";
import { formatCount } from "@utebook/domain/textFormats";

import { api } from "../api/client";
import type { ConsoleFeature, PendingTask } from "../feature";
import { VehiclePage } from "./VehiclePage";
import { VehiclesPage } from "./VehiclesPage";

const sidebarItem = { label: "Vehicles", path: "/vehicles", icon: VanIcon };

export function useUnknownVehiclesTask(): PendingTask {
  const { data: vehicles = [] } = api.useQuery("get", "/api/vehicles");
  const count = vehicles.filter((vehicle) => vehicle.isPlaceholder).length;
  return { sidebarItem, count, title: `${formatCount(count, "unknown vehicle")} to identify` };
}

export const vehiclesFeature: ConsoleFeature = {
  routes: [
    { path: "/vehicles", Component: VehiclesPage },
    { path: "/vehicles/:id", Component: VehiclePage },
  ],
  sidebarItem,
};
