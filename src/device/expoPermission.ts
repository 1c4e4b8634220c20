import type { PermissionResponse } from "expo";

import type { PermissionState } from "./permission";

export function toPermissionState({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) {
    return "granted";
  }
  return canAskAgain ? "requestable" : "blocked";
}
