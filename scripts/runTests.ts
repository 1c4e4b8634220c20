import { constants, getPriority, setPriority } from "node:os";

import concurrently from "concurrently";

// The server lowers its OCR and import processes to this priority. Suites that ran above it would
// leave those processes no CPU time.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

// Jest takes longest, so the browser flows' builds and the other suites run in turn beside it.
const { result } = concurrently(
  ["npm:test:screens", "npm:build:e2e", "npm:test:logic", "npm:test:server"],
  { maxProcesses: 2, group: true, timings: true, prefixColors: ["auto"] },
);

// Each command has already printed its own failures.
result.catch(() => {
  process.exitCode = 1;
});
