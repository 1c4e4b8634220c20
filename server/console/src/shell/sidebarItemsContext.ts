import { createContext } from "react";

import type { SidebarItem } from "../feature";

/** Lets a page read every feature's sidebar item without importing the registry that lists the page. */
export const SidebarItemsContext = createContext<SidebarItem[]>([]);
