import type { ConsoleFeature } from "../feature";

export const cataloguesFeature: ConsoleFeature = { routes: [] };
