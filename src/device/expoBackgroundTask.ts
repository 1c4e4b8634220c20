import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { BackgroundTask } from "./backgroundTask";

const TASK_NAME = "sync";
// The shortest interval that Android allows.
const MIN_INTERVAL_MINUTES = 15;

export const expoBackgroundTask: BackgroundTask = {
  defineTask: (runTask) =>
    defineTask(TASK_NAME, async () => {
      await runTask();
      return BackgroundTaskResult.Success;
    }),
  setScheduled: (isScheduled) =>
    isScheduled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
