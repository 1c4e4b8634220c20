import type { Feature } from "../feature";

export const vehiclesFeature: Feature = {};
