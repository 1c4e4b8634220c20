import type { Feature } from "../feature";
import { registerCatalogueConsoleRoutes } from "./consoleRoutes";
import { catalogueEntity } from "./entity";
import { registerCataloguePhoneRoutes } from "./phoneRoutes";

export const catalogueFeature: Feature = {
  entities: [catalogueEntity],
  registerPhoneRoutes: registerCataloguePhoneRoutes,
  registerConsoleRoutes: registerCatalogueConsoleRoutes,
};
