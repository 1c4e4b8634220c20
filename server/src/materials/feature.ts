import type { Feature } from "../feature";

export const materialsFeature: Feature = {};
