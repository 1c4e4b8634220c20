import { BookOpenIcon } from "@phosphor-icons/react";

import type { ConsoleFeature } from "../feature";
import { CataloguesPage } from "./CataloguesPage";
import { PriceFilePage } from "./PriceFilePage";

export const cataloguesFeature: ConsoleFeature = {
  routes: [
    { path: "/catalogues", Component: CataloguesPage },
    { path: "/catalogues/:importId", Component: PriceFilePage },
  ],
  sidebarItem: { label: "Catalogues", path: "/catalogues", icon: BookOpenIcon },
};
