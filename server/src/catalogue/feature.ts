import type { Feature } from "../feature";
import { catalogueEntity } from "./entity";
import { registerCataloguePhoneRoutes } from "./phoneRoutes";

export const catalogueFeature: Feature = {
  entities: [catalogueEntity],
  registerPhoneRoutes: registerCataloguePhoneRoutes,
};
