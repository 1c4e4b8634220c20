import { MAX_ADDRESS_COUNT } from "@utebook/domain/pairingCode";
import { Mutex } from "async-mutex";
import { z } from "zod";

import type { SocketAddress } from "../api/findAddress";
import type { SecureStore } from "../device/persistence";
import { Observable } from "../storage/observable";
import { parseJson } from "../storage/parseJson";

const pairingSchema = z.object({
  computerId: z.string(),
  computerName: z.string(),
  /** IPv4 addresses, starting with the last one that worked. */
  addresses: z.array(z.string()),
  port: z.number(),
  certFingerprint: z.string(),
  pairingSecret: z.string(),
  workerId: z.string(),
  workerName: z.string(),
  pairedAt: z.string(),
});

export type Pairing = z.infer<typeof pairingSchema>;

const PAIRING_KEY = "pairing";

/** Returns the addresses in order, without duplicates. The last are dropped beyond the limit. */
export function mergeAddresses(...addressLists: string[][]): string[] {
  return [...new Set(addressLists.flat())].slice(0, MAX_ADDRESS_COUNT);
}

export function getNamespaceName({
  computerId,
  workerId,
}: Pick<Pairing, "computerId" | "workerId">): string {
  return `${computerId}.${workerId}`;
}

/** The whole pairing is in the secure store, so it survives the loss of AsyncStorage. */
export class PairingStore {
  readonly pairing = new Observable<Pairing | null>(null);
  private readonly mutex = new Mutex();

  constructor(private readonly secureStore: SecureStore) {}

  async loadPairing(): Promise<Pairing | null> {
    const text = await this.secureStore.getItem(PAIRING_KEY);
    this.pairing.setValue(parseJson(text ?? "", pairingSchema) ?? null);
    return this.pairing.getValue();
  }

  savePairing(pairing: Pairing): Promise<void> {
    return this.mutex.runExclusive(() => this.writePairing(pairing));
  }

  /** Applies `getChanges`, unless the phone is no longer paired with the computer `computerId`. */
  updatePairing(
    computerId: string,
    getChanges: (pairing: Pairing) => Partial<Pairing>,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const pairing = this.pairing.getValue();
      if (pairing?.computerId === computerId) {
        await this.writePairing({ ...pairing, ...getChanges(pairing) });
      }
    });
  }

  saveWorkingAddress(computerId: string, { address, port }: SocketAddress): Promise<void> {
    return this.updatePairing(computerId, ({ addresses }) => ({
      addresses: mergeAddresses([address], addresses),
      port,
    }));
  }

  deletePairing(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.secureStore.deleteItem(PAIRING_KEY);
      this.pairing.setValue(null);
    });
  }

  private async writePairing(pairing: Pairing): Promise<void> {
    const text = JSON.stringify(pairing);
    if (text !== JSON.stringify(this.pairing.getValue())) {
      await this.secureStore.setItem(PAIRING_KEY, text);
      this.pairing.setValue(pairing);
    }
  }
}
