import type { Feature } from "../feature";
import { registerCatalogueConsoleRoutes } from "./consoleRoutes";
import { catalogueEntity } from "./entity";
import { startImportQueue } from "./importQueue";
import { registerImportRoutes } from "./importRoutes";
import { registerCataloguePhoneRoutes } from "./phoneRoutes";

export const catalogueFeature: Feature = {
  entities: [catalogueEntity],
  registerPhoneRoutes: registerCataloguePhoneRoutes,
  registerConsoleRoutes(app, context) {
    registerImportRoutes(app, context);
    registerCatalogueConsoleRoutes(app, context);
  },
  startBackgroundWork: startImportQueue,
};
