import type { ConsoleFeature } from "../feature";

export const contactsFeature: ConsoleFeature = { routes: [] };
