import type { PairingCodeError } from "@utebook/domain/pairingCode";

import { OfficeError } from "../api/officeError";

export const CODE_ERROR_MESSAGES: Record<PairingCodeError, string> = {
  foreignCode: "That isn’t a Utebook code. Use the one on the Phones page of Utebook Office.",
  malformedCode: "Part of that code is missing. Copy all of it and try again.",
  unsupportedVersion: "That code needs a newer Utebook. Update the app and try again.",
};

const NEW_CODE_STEP = "Ask the office to show a new one.";

export const PAIRING_FAILURES = {
  expiredCode: {
    title: "That code has expired",
    message: `A code lasts 10 minutes. ${NEW_CODE_STEP}`,
  },
  usedCode: {
    title: "That code has been used",
    message: `Each code pairs one phone. ${NEW_CODE_STEP}`,
  },
  unauthorized: { title: "The computer doesn’t know that code", message: NEW_CODE_STEP },
  identityChanged: {
    title: "A different computer answered",
    message: `Nothing was sent to it. Check that you’re on the office Wi-Fi. ${NEW_CODE_STEP}`,
  },
  unreachable: { title: "Computer not reachable", message: "Check these, then try again." },
  unexpected: {
    title: "Pairing didn’t finish",
    message: "Check that this phone has free space and that Utebook Office is up to date.",
  },
};

export type PairingFailure = keyof typeof PAIRING_FAILURES;

function isKnownFailureCode(code: string): code is PairingFailure {
  return code in PAIRING_FAILURES;
}

export function toPairingFailure(error: unknown): PairingFailure {
  return error instanceof OfficeError && isKnownFailureCode(error.code) ? error.code : "unexpected";
}
