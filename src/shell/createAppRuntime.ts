import type { PairingCode } from "@utebook/domain/pairingCode";
import { Mutex } from "async-mutex";

import { OfficeError } from "../api/officeError";
import type { DeviceServices } from "../device/services";
import { createPairedConnection, openPairedSession } from "../pairing/pairedSession";
import { deleteProposedSecret, redeemPairingCode } from "../pairing/redeemPairingCode";
import { ReminderScheduler } from "../reminders/reminderScheduler";
import { deleteSampleData, isSampleActive, startSampleSession } from "../sample/sampleSession";
import { getNamespaceName, type Pairing, PairingStore } from "../session/pairingStore";
import type { AppRuntime, AppState, PairingOptions } from "../session/runtime";
import { FORMAT_VERSION, readFormatVersion, writeFormatVersion } from "../storage/formatVersion";
import { deleteNamespace } from "../storage/namespace";
import { Observable } from "../storage/observable";

export function createAppRuntime(services: DeviceServices): AppRuntime {
  const state = new Observable<AppState>({ status: "loading" });
  const pairingStore = new PairingStore(services.secureStore);
  const mutex = new Mutex();

  /** Closes the active session and opens the next state. A failure shows the screen that retries. */
  async function replaceState(openNextState: () => Promise<AppState>): Promise<void> {
    const previousState = state.getValue();
    if (previousState.status === "active") {
      previousState.session.close();
    }
    try {
      state.setValue(await openNextState());
    } catch (error) {
      services.logError(error);
      state.setValue({ status: "loadFailed" });
    }
  }

  function runTransition(openNextState: () => Promise<AppState>): Promise<void> {
    return mutex.runExclusive(() => replaceState(openNextState));
  }

  async function openStoredState(): Promise<AppState> {
    const storedVersion = await readFormatVersion(services.files);
    if (storedVersion === null) {
      // The iOS keychain outlives an uninstall.
      await pairingStore.deletePairing();
      await deleteProposedSecret(services);
      await writeFormatVersion(services.files);
    } else if (storedVersion > FORMAT_VERSION) {
      return { status: "newerFormat" };
    }
    const pairing = await pairingStore.loadPairing();
    if (pairing) {
      const session = await openPairedSession(services, pairingStore, pairing);
      void session.sync.start();
      return { status: "active", session };
    }
    if (await isSampleActive(services)) {
      return { status: "active", session: await startSampleSession(services) };
    }
    return { status: "unpaired" };
  }

  function start(): Promise<void> {
    return mutex.runExclusive(async () => {
      if (["loading", "loadFailed"].includes(state.getValue().status)) {
        await replaceState(openStoredState);
      }
    });
  }

  async function pairWithComputer(
    code: PairingCode,
    { signal, onAccepted }: PairingOptions,
  ): Promise<void> {
    const pairing = await redeemPairingCode(services, code, signal);
    if (!pairing) {
      return;
    }
    await pairingStore.savePairing(pairing);
    onAccepted();
    await runTransition(async () => {
      await deleteProposedSecret(services);
      await deleteSampleData(services);
      const session = await openPairedSession(services, pairingStore, pairing);
      await session.sync.start();
      return { status: "active", session };
    });
  }

  /** Unpairing must work away from the office, where the owner can revoke the phone instead. */
  async function reportUnpairing(pairing: Pairing): Promise<void> {
    try {
      await createPairedConnection(services, pairingStore, pairing).sendRequest(
        "DELETE",
        "/pairing",
      );
    } catch (error) {
      if (!(error instanceof OfficeError)) {
        services.logError(error);
      }
    }
  }

  function unpair({ shouldDeleteData }: { shouldDeleteData: boolean }): Promise<void> {
    return runTransition(async () => {
      const pairing = pairingStore.pairing.getValue();
      if (pairing) {
        await pairingStore.deletePairing();
        void reportUnpairing(pairing);
      }
      if (pairing && shouldDeleteData) {
        await deleteNamespace(services, getNamespaceName(pairing));
      }
      return { status: "unpaired" };
    });
  }

  function startSample(): Promise<void> {
    return runTransition(async () => {
      await deleteSampleData(services);
      return { status: "active", session: await startSampleSession(services) };
    });
  }

  function exitSample(): Promise<void> {
    return runTransition(async () => {
      await deleteSampleData(services);
      return { status: "unpaired" };
    });
  }

  // A launch in the background can fail on storage that is still locked.
  services.events.subscribeToForeground(() => void start());

  return {
    services,
    state,
    pairingStore,
    reminders: new ReminderScheduler(services, state),
    start,
    pairWithComputer,
    unpair,
    startSample,
    exitSample,
  };
}
