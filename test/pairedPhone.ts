import { onTestFinished } from "vitest";

import { startFakeServer } from "./fakeServer";
import { startTestPhone } from "./testPhone";

/** Returns a phone paired with a fake server, both stopped when the Vitest test ends. */
export async function startPairedPhone() {
  const server = await startFakeServer();
  const phone = await startTestPhone();
  onTestFinished(() => {
    phone.stopApp();
    server.stop();
  });
  await phone.pairWithComputer(server.pairingCode);
  await phone.runSync();
  return { server, phone };
}
