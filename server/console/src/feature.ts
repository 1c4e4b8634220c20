import type { Icon } from "@phosphor-icons/react";
import type { RouteObject } from "react-router";

export interface SidebarItem {
  label: string;
  path: string;
  icon: Icon;
  /** Returns the number of items that need the owner's action. Zero is not shown. */
  useCount?: () => number;
  /** Names that action on the Today page, for example "3 bills to check". */
  describeCount?: (count: number) => string;
}

/** What a feature directory contributes to the console. */
export interface ConsoleFeature {
  routes: RouteObject[];
  sidebarItem?: SidebarItem;
}
