import type { Feature } from "../feature";

export const contactsFeature: Feature = {};
