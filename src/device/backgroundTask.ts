/** Work that the OS runs at times of its own choosing while the app is not on screen. */
export interface BackgroundTask {
  /** Must be called while the entry point loads, because the OS can launch the app to run it. */
  defineTask(runTask: () => Promise<void>): void;
  setScheduled(isScheduled: boolean): Promise<void>;
}
