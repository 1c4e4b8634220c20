import { once } from "node:events";
import { connect, createServer, type AddressInfo } from "node:net";

import { onTestFinished } from "vitest";

/** Forwards bytes to `targetPort` and discards the replies. Returns the relay's own port. */
export async function startOneWayRelay(targetPort: number): Promise<number> {
  const server = createServer((clientSocket) => {
    const targetSocket = connect(targetPort, "127.0.0.1").resume();
    clientSocket.pipe(targetSocket);
    clientSocket.on("error", () => targetSocket.destroy());
    targetSocket.on("error", () => clientSocket.destroy());
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  return (server.address() as AddressInfo).port;
}
