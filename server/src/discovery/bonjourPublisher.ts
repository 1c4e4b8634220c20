import { createSocket } from "node:dgram";
import { once } from "node:events";

import Bonjour, { type ServiceConfig } from "bonjour-service";

import type { WithdrawService } from "./advertiseOffice";

const MDNS_PORT = 5353;

/** bonjour-service leaves a failed bind as an unhandled `error` event, which ends the process. */
async function requireMdnsPort(): Promise<void> {
  const socket = createSocket({ type: "udp4", reuseAddr: true });
  try {
    await once(socket.bind(MDNS_PORT), "listening");
  } finally {
    socket.close();
  }
}

export async function publishService(
  service: ServiceConfig,
  onError: (error: unknown) => void,
): Promise<WithdrawService> {
  await requireMdnsPort();
  const bonjour = new Bonjour({}, onError);
  bonjour.publish(service);
  return async () => {
    await new Promise((resolve) => bonjour.unpublishAll(resolve));
    await new Promise((resolve) => bonjour.destroy(resolve));
  };
}
