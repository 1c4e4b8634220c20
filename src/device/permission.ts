/** `blocked` means that the system no longer prompts, so only Settings can grant the permission. */
export type PermissionState = "granted" | "requestable" | "blocked";
