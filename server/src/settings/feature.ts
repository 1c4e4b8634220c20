import type { Feature } from "../feature";
import { registerSettingsRoutes } from "./consoleRoutes";
import { createDefaultSettings } from "./service";

export const settingsFeature: Feature = {
  registerConsoleRoutes: registerSettingsRoutes,
  subscribeToEvents({ database, events }) {
    events.on("officeSetUp", () => createDefaultSettings(database));
  },
};
