import type { ConsoleFeature } from "../feature";

export const backupsFeature: ConsoleFeature = { routes: [] };
