import type { Feature } from "../feature";

export const leaveFeature: Feature = {};
