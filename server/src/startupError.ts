/** A failure to start that the owner can correct. Its message is shown without a stack trace. */
export class StartupError extends Error {}

/** Prints a `StartupError` and sets the exit code. Any other `error` is rethrown. */
export function reportStartupError(error: unknown): void {
  if (!(error instanceof StartupError)) {
    throw error;
  }
  console.error(error.message);
  process.exitCode = 1;
}
