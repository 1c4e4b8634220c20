import type { PairingCode } from "@utebook/domain/pairingCode";
import { z } from "zod";

import { findAddress, type SocketAddress } from "../api/findAddress";
import { OfficeConnection, REQUEST_TIMEOUT_MS } from "../api/officeConnection";
import { hasOfficeErrorCode } from "../api/officeError";
import { getEpochMs, waitForDelay } from "../device/clock";
import type { DeviceServices } from "../device/services";
import { mergeAddresses, type Pairing } from "../session/pairingStore";
import { parseJson } from "../storage/parseJson";

type PairingServices = Pick<
  DeviceServices,
  "clock" | "deviceName" | "discovery" | "random" | "secureStore" | "transport"
>;

const PROPOSAL_KEY = "pairingProposal";
const SECRET_BYTE_COUNT = 32;
const RETRY_DELAY_MS = 1_000;

const proposalSchema = z.object({ codeSecret: z.string(), secret: z.string() });

/** Returns the same saved secret for each attempt with one code, so a lost response is harmless. */
async function getProposedSecret(
  { secureStore, random }: PairingServices,
  codeSecret: string,
): Promise<string> {
  const proposal = parseJson((await secureStore.getItem(PROPOSAL_KEY)) ?? "", proposalSchema);
  if (proposal?.codeSecret === codeSecret) {
    return proposal.secret;
  }
  const bytes = random.getRandomBytes(SECRET_BYTE_COUNT);
  const secret = Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
  await secureStore.setItem(PROPOSAL_KEY, JSON.stringify({ codeSecret, secret }));
  return secret;
}

export function deleteProposedSecret({ secureStore }: PairingServices): Promise<void> {
  return secureStore.deleteItem(PROPOSAL_KEY);
}

/** Retries until the deadline, because iOS fails requests while its Local Network prompt shows. */
async function waitForAddress(
  services: PairingServices,
  code: PairingCode,
): Promise<SocketAddress> {
  const { clock } = services;
  const deadlineMs = getEpochMs(clock) + REQUEST_TIMEOUT_MS;
  const getRemainingMs = (): number => deadlineMs - getEpochMs(clock);
  while (true) {
    try {
      return await findAddress(services, code, Math.max(getRemainingMs(), RETRY_DELAY_MS));
    } catch (error) {
      if (!hasOfficeErrorCode(error, "unreachable") || getRemainingMs() <= RETRY_DELAY_MS) {
        throw error;
      }
      await waitForDelay(clock, RETRY_DELAY_MS);
    }
  }
}

/** Exchanges the code for this phone's own secret. Returns null if `signal` aborts before that. */
export async function redeemPairingCode(
  services: PairingServices,
  code: PairingCode,
  signal: AbortSignal,
): Promise<Pairing | null> {
  const secret = await getProposedSecret(services, code.pairingSecret);
  const { address, port } = await waitForAddress(services, code);
  if (signal.aborted) {
    return null;
  }
  const locatedCode = { ...code, addresses: mergeAddresses([address], code.addresses), port };
  const connection = new OfficeConnection(services, {
    bearerToken: code.pairingSecret,
    getLocation: () => locatedCode,
  });
  await connection.sendRequest("POST", "/pairing", { secret, deviceName: services.deviceName });
  return { ...locatedCode, pairingSecret: secret, pairedAt: services.clock.getCurrentTime() };
}
