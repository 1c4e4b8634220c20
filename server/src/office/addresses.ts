import { networkInterfaces } from "node:os";

import { ALL_INTERFACES } from "../config";

/** Returns the IPv4 addresses at which a server bound to `host` accepts connections. */
export function listAddresses(host: string): string[] {
  if (host !== ALL_INTERFACES) {
    return [host];
  }
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
}
