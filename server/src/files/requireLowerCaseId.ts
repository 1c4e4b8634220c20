import { RejectionError } from "../sync/entityDefinition";

/**
 * Refuses an `entityId` that could name another record's stored file: on macOS and Windows, names
 * that differ only in case are one file.
 */
export function requireLowerCaseId(entityId: string): void {
  if (entityId !== entityId.toLowerCase()) {
    throw new RejectionError("invalid", "The office couldn’t accept this file. Add it again.");
  }
}
