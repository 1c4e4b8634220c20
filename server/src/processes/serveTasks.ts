export type TaskMessage<TOutput> =
  | { type: "progress"; fraction: number }
  | { type: "result"; output: TOutput }
  | { type: "error"; description: string };

/** The child's half of `TaskProcess`. Return an expected failure as output, so that it stays typed. */
export function serveTasks<TInput, TOutput>(
  runTask: (input: TInput, reportProgress: (fraction: number) => void) => Promise<TOutput>,
): void {
  function sendMessage(message: TaskMessage<TOutput>): void {
    // A send fails only when the parent has gone, and the work is then of no use.
    process.send?.(message, undefined, undefined, (error) => error && process.exit());
  }

  process.on("message", async ({ input }: { input: TInput }) => {
    try {
      const output = await runTask(input, (fraction) =>
        sendMessage({ type: "progress", fraction }),
      );
      sendMessage({ type: "result", output });
    } catch (error) {
      sendMessage({ type: "error", description: String(error) });
    }
  });
  // Ctrl+C signals the whole process group. The server must stop first, or the task counts as failed.
  process.on("SIGINT", () => undefined);
  process.on("disconnect", () => process.exit());
}
