import { constants, getPriority, setPriority } from "node:os";

import concurrently from "concurrently";

// The server lowers its OCR and import processes to this priority. Suites that ran above it would
// leave those processes no CPU time.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

// The browser flows take about as long as the other three suites, which run in turn beside them.
const { result } = concurrently(
  ["npm:test:e2e", "npm:test:logic", "npm:test:server", "npm:test:screens"],
  { maxProcesses: 2, group: true, timings: true, prefixColors: ["auto"] },
);

// Each suite has already printed its own failures.
result.catch(() => {
  process.exitCode = 1;
});
