import { createAppRuntime } from "../src/shell/createAppRuntime";
import { createTestServices } from "./testServices";

/** Runs the app's real runtime, without screens, on in-memory services. */
export async function startTestPhone({ services, device, loggedErrors } = createTestServices()) {
  const phone = {
    services,
    device,
    loggedErrors,
    clock: services.clock,
    runtime: createAppRuntime(services),

    get session() {
      return phone.runtime.state.getValue().session;
    },

    pairWithComputer: (code) =>
      phone.runtime.pairWithComputer(code, {
        signal: new AbortController().signal,
        onAccepted: () => {},
      }),

    /** Resolves when every sync loop has finished a pass. A file needs a second call, after its record. */
    runSync: () => phone.session.sync.requestSync(),

    stopApp: () => phone.session?.close(),

    /** Discards everything in memory, as a kill does, and starts again from storage. */
    async restartApp() {
      phone.stopApp();
      phone.runtime = createAppRuntime(phone.services);
      await phone.runtime.start();
    },
  };
  await phone.runtime.start();
  return phone;
}
