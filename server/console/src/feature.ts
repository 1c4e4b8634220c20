import type { Icon } from "@phosphor-icons/react";
import type { RouteObject } from "react-router";

/** Work that needs the owner's action. `usePendingTasks` lists it for the sidebar and Today. */
export interface PendingTask {
  /** The item that shows `count`. */
  sidebarItem: SidebarItem;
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
}

/** What a feature directory contributes to the console. */
export interface ConsoleFeature {
  routes: RouteObject[];
  sidebarItem?: SidebarItem;
}
