import type { Feature } from "../feature";

export const billsFeature: Feature = {};
