import type { Feature } from "../feature";
import { startAutomaticBackups } from "./automaticBackups";
import { registerBackupRoutes } from "./consoleRoutes";
import { createBackupState } from "./store";

export const backupsFeature: Feature = {
  registerConsoleRoutes: registerBackupRoutes,
  subscribeToEvents({ database, events }) {
    events.on("officeSetUp", () => createBackupState(database));
  },
  startBackgroundWork: startAutomaticBackups,
};
