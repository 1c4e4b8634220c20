import type { ConsoleFeature } from "../feature";

export const vehiclesFeature: ConsoleFeature = { routes: [] };
