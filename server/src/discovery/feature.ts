import type { Feature } from "../feature";

export const discoveryFeature: Feature = {};
