import type { Feature } from "../feature";

export const settingsFeature: Feature = {};
