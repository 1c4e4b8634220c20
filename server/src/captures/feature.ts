import type { Feature } from "../feature";

export const capturesFeature: Feature = {};
