import type { ConsoleFeature } from "../feature";

export const billsFeature: ConsoleFeature = { routes: [] };
