import { OfficeError } from "../api/officeError";

export type SyncFailure =
  | { kind: "unreachable" | "identityChanged" | "revoked" | "incompatible" | "phoneError" }
  | { kind: "officeError"; message: string };

export function toSyncFailure(error: unknown): SyncFailure {
  if (!(error instanceof OfficeError)) {
    return { kind: "phoneError" };
  }
  if (error.code === "unreachable" || error.code === "identityChanged") {
    return { kind: error.code };
  }
  if (error.code === "unauthorized") {
    return { kind: "revoked" };
  }
  return error.status === null
    ? { kind: "incompatible" }
    : { kind: "officeError", message: error.message };
}

/** True when sync must stop until the worker pairs again or asks to retry. */
export function isPairingFailure(failure: SyncFailure | null): boolean {
  return failure?.kind === "identityChanged" || failure?.kind === "revoked";
}
