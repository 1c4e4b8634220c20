import type { Feature } from "../feature";

export const invoicesFeature: Feature = {};
