import type { Feature } from "../feature";
import { registerContactRoutes } from "./consoleRoutes";
import { cardContactEntity } from "./entity";

export const contactsFeature: Feature = {
  entities: [cardContactEntity],
  registerConsoleRoutes: registerContactRoutes,
};
