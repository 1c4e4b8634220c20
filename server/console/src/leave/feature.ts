import type { ConsoleFeature } from "../feature";

export const leaveFeature: ConsoleFeature = { routes: [] };
