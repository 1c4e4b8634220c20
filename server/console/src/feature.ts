import type { Icon } from "@phosphor-icons/react";
import type { RouteObject } from "react-router";

/** Work that needs the owner's action. The sidebar and the Today page omit a count of zero. */
export interface PendingTask {
  count: number;
  /** For example, "3 bills to check". */
  title: string;
  /** Defaults to the sidebar item's path. */
  path?: string;
}

export interface SidebarItem {
  label: string;
  path: string;
  icon: Icon;
  useTask?: () => PendingTask;
}

/** What a feature directory contributes to the console. */
export interface ConsoleFeature {
  routes: RouteObject[];
  sidebarItem?: SidebarItem;
}
