import { VanIcon } from "@phosphor-icons/react";
import { formatCount } from "@utebook/domain/textFormats";

import { api } from "../api/client";
import type { ConsoleFeature } from "../feature";
import { VehiclePage } from "./VehiclePage";
import { VehiclesPage } from "./VehiclesPage";

function usePlaceholderCount(): number {
  const { data: vehicles = [] } = api.useQuery("get", "/api/vehicles");
  return vehicles.filter((vehicle) => vehicle.isPlaceholder).length;
}

export const vehiclesFeature: ConsoleFeature = {
  routes: [
    { path: "/vehicles", Component: VehiclesPage },
    { path: "/vehicles/:id", Component: VehiclePage },
  ],
  sidebarItem: {
    label: "Vehicles",
    path: "/vehicles",
    icon: VanIcon,
    useCount: usePlaceholderCount,
    describeCount: (count) => `${formatCount(count, "unknown vehicle")} to identify`,
  },
};
