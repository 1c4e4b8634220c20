import type { ConsoleFeature } from "../feature";

export const todayFeature: ConsoleFeature = { routes: [] };
