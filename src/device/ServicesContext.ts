import { createContext, useContext } from "react";

import type { DeviceServices } from "./services";

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error("useServices requires a ServicesContext provider");
  }
  return services;
}
