import type { Feature } from "../feature";

export const payrollFeature: Feature = {};
