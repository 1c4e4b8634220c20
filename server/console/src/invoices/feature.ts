import type { ConsoleFeature } from "../feature";

export const invoicesFeature: ConsoleFeature = { routes: [] };
