import { SERVICE_TYPE } from "@utebook/domain/discovery";
import Zeroconf from "react-native-zeroconf";

import { systemClock, waitWithTimeout } from "./clock";
import type { DiscoveredService, Discovery } from "./discovery";

// Browsing by type, unlike `resolveService`, never tells a network which office the phone seeks.
function scanForService(zeroconf: Zeroconf, serviceName: string): Promise<DiscoveredService> {
  return new Promise((resolve, reject) => {
    zeroconf.on("error", reject);
    zeroconf.on("resolved", ({ name, ipv4, port }) => {
      if (name === serviceName && ipv4.length > 0) {
        resolve({ addresses: ipv4, port });
      }
    });
    zeroconf.scan({ type: SERVICE_TYPE });
  });
}

export const zeroconfDiscovery: Discovery = {
  async findService(serviceName, timeoutMs) {
    const zeroconf = new Zeroconf();
    try {
      return await waitWithTimeout(systemClock, scanForService(zeroconf, serviceName), timeoutMs);
    } finally {
      zeroconf.stop();
      zeroconf.removeDeviceListeners();
    }
  },
};
