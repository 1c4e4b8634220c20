import { randomUUID } from "node:crypto";

import { formatPairingCode } from "@utebook/domain/pairingCode";
import dayjs from "dayjs";
import { eq } from "drizzle-orm";

import { requestBackup } from "../backups/backupRequest";
import type { OfficeContext } from "../context";
import { createFieldError, RequestError } from "../http/errors";
import { createToken, hashToken } from "../http/tokens";
import { listAddresses } from "../office/addresses";
import { getOffice } from "../office/service";
import { getWorker } from "../workers/service";
import { findActivePhone } from "./service";
import { pairingCodes, phones } from "./tables";

interface IssuedPairingCode {
  text: string;
  phoneId: string;
  expiresAt: string;
}

interface PairingRequest {
  /** The bearer token that replaces the code's secret. */
  secret: string;
  deviceName: string;
}

const CODE_LIFETIME_MINUTES = 10;

export function issuePairingCode(context: OfficeContext, workerId: string): IssuedPairingCode {
  const { config, database } = context;
  const worker = getWorker(database, workerId);
  if (worker.isArchived) {
    throw createFieldError("workerId", `${worker.displayName} is archived. Restore them first.`);
  }
  const addresses = listAddresses(config.host);
  if (addresses.length === 0) {
    const message = "This computer isn’t on a network. Connect it to the office Wi-Fi first.";
    throw new RequestError(409, { code: "noNetwork", message });
  }

  const pairingSecret = createToken();
  const phoneId = randomUUID();
  const expiresAt = dayjs(context.getCurrentTime())
    .add(CODE_LIFETIME_MINUTES, "minutes")
    .toISOString();
  const secretHash = hashToken(pairingSecret);
  database.insert(pairingCodes).values({ secretHash, workerId, phoneId, expiresAt }).run();

  const { computerId, computerName } = getOffice(database);
  const text = formatPairingCode({
    computerId,
    computerName,
    addresses,
    port: config.phonePort,
    certFingerprint: context.certificate.fingerprint,
    workerId,
    workerName: worker.displayName,
    pairingSecret,
  });
  return { text, phoneId, expiresAt };
}

/** Exchanges a code for the phone's own secret. Repeating a successful request succeeds. */
export function redeemPairingCode(
  context: OfficeContext,
  codeSecret: string,
  { secret, deviceName }: PairingRequest,
): void {
  const { database, getCurrentTime } = context;
  const code = database
    .select()
    .from(pairingCodes)
    .where(eq(pairingCodes.secretHash, hashToken(codeSecret)))
    .get();
  if (!code) {
    const message = "The office computer doesn’t know this code.";
    throw new RequestError(401, { code: "unknownCode", message });
  }
  if (findActivePhone(database, secret)?.id === code.phoneId) {
    return;
  }
  if (database.select().from(phones).where(eq(phones.id, code.phoneId)).get()) {
    throw new RequestError(409, { code: "usedCode", message: "This code has already been used." });
  }
  if (code.expiresAt <= getCurrentTime()) {
    throw new RequestError(410, { code: "expiredCode", message: "This code has expired." });
  }
  database
    .insert(phones)
    .values({
      id: code.phoneId,
      workerId: code.workerId,
      secretHash: hashToken(secret),
      deviceName,
      pairedAt: getCurrentTime(),
    })
    .run();
  // A new computer can take this phone's work only if the restored backup has its worker.
  requestBackup(context);
}
