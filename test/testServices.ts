import { randomBytes, randomUUID } from "node:crypto";

import { nodeTransport } from "../dev/nodeTransport";
import { createNotificationsStandIn } from "../dev/standIns/notifications";
import {
  createFileStoreStandIn,
  createMemoryStorage,
  createSecureStoreStandIn,
} from "../dev/standIns/persistence";
import { createPickerStandIns } from "../dev/standIns/pickers";
import { SimulatedDevice } from "../dev/standIns/simulatedDevice";
import { toInstant } from "./factories";
import { createManualClock } from "./manualClock";

/** Returns the services that need no React Native, with the device and the errors logged to them. */
export function createTestServices() {
  const device = new SimulatedDevice();
  const loggedErrors = [];
  const services = {
    deviceName: "Test phone",
    clock: createManualClock(toInstant("08:00")),
    random: { createUuid: randomUUID, getRandomBytes: randomBytes },
    transport: device.connectTransport(nodeTransport),
    discovery: device.discovery,
    storage: createMemoryStorage(),
    secureStore: createSecureStoreStandIn(createMemoryStorage()),
    files: createFileStoreStandIn(createMemoryStorage()),
    events: device.events,
    ...createPickerStandIns(device),
    imageEditor: { exportJpeg: async (uri) => ({ uri, width: 1200, height: 1600 }) },
    notifications: createNotificationsStandIn(device),
    logError: (error) => void loggedErrors.push(error),
  };
  return { services, device, loggedErrors };
}
