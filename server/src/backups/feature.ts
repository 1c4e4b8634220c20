import type { Feature } from "../feature";
import { registerBackupRoutes } from "./consoleRoutes";
import { startDailyBackups } from "./dailyBackups";
import { createBackupState } from "./store";

export const backupsFeature: Feature = {
  registerConsoleRoutes: registerBackupRoutes,
  subscribeToEvents({ database, events }) {
    events.on("officeSetUp", () => createBackupState(database));
  },
  startBackgroundWork: startDailyBackups,
};
