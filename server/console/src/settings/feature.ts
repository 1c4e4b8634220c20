import type { ConsoleFeature } from "../feature";

export const settingsFeature: ConsoleFeature = { routes: [] };
