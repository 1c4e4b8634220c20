import type { Feature } from "../feature";

export const catalogueFeature: Feature = {};
