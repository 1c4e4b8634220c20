import { FEATURES } from "../features";

export const SIDEBAR_ITEMS = FEATURES.flatMap((feature) => feature.sidebarItem ?? []);
