import { z } from "zod";

import type { FileStore } from "../device/persistence";
import { REMINDER_KINDS, type ReminderSettings } from "../session/reminderControls";
import { parseJson } from "../storage/parseJson";

// Outside every namespace: like the permission, these belong to the phone and not to a pairing.
const SETTINGS_PATH = "reminder-settings.json";

const settingsSchema: z.ZodType<ReminderSettings> = z.object({
  disabledKinds: z.array(z.enum(REMINDER_KINDS)),
  hasOffered: z.boolean(),
});

export const DEFAULT_SETTINGS: ReminderSettings = { disabledKinds: [], hasOffered: false };

export async function readSettings(files: FileStore): Promise<ReminderSettings> {
  return parseJson((await files.readText(SETTINGS_PATH)) ?? "", settingsSchema) ?? DEFAULT_SETTINGS;
}

export function writeSettings(files: FileStore, settings: ReminderSettings): Promise<void> {
  return files.writeText(SETTINGS_PATH, JSON.stringify(settings));
}
