import type { SearchServices } from "../api/findAddress";
import { createHttpsOfficeClient } from "../api/httpsOfficeClient";
import { OfficeConnection } from "../api/officeConnection";
import type { ComputerDetails } from "../api/responses";
import type { DeviceServices } from "../device/services";
import {
  getNamespaceName,
  mergeAddresses,
  type Pairing,
  type PairingStore,
} from "../session/pairingStore";
import { openSession, type Session } from "../session/session";

export function createPairedConnection(
  services: SearchServices,
  pairingStore: PairingStore,
  pairing: Pairing,
): OfficeConnection {
  return new OfficeConnection(services, {
    bearerToken: pairing.pairingSecret,
    // The fingerprint is fixed, so that this token is never sent to another pairing's computer.
    getLocation() {
      const { addresses, port } = pairingStore.pairing.getValue() ?? pairing;
      return { addresses, port, certFingerprint: pairing.certFingerprint };
    },
    saveWorkingAddress: (socketAddress) =>
      pairingStore.saveWorkingAddress(pairing.computerId, socketAddress),
  });
}

export function openPairedSession(
  services: DeviceServices,
  pairingStore: PairingStore,
  pairing: Pairing,
): Promise<Session> {
  function saveComputerDetails({ computerName, addresses }: ComputerDetails): Promise<void> {
    return pairingStore.updatePairing(pairing.computerId, (stored) => ({
      computerName,
      addresses: mergeAddresses(stored.addresses.slice(0, 1), addresses, stored.addresses),
    }));
  }

  const connection = createPairedConnection(services, pairingStore, pairing);
  return openSession(services, {
    mode: "paired",
    workerId: pairing.workerId,
    namespaceName: getNamespaceName(pairing),
    createClient: () => createHttpsOfficeClient(connection, saveComputerDetails),
  });
}
