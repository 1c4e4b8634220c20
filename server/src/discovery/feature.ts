import type { Feature } from "../feature";
import { listAddresses } from "../office/addresses";
import { advertiseOffice } from "./advertiseOffice";
import { publishService } from "./bonjourPublisher";
import { registerAddressRoutes } from "./consoleRoutes";

export const discoveryFeature: Feature = {
  registerConsoleRoutes: registerAddressRoutes,
  startAfterListening: (context) => advertiseOffice(context, { listAddresses, publishService }),
};
