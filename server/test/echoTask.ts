import { setTimeout as delay } from "node:timers/promises";

import { serveTasks } from "../src/processes/serveTasks";

serveTasks(async (input) => {
  if (input === "hang") {
    await new Promise(() => {});
  }
  if (input === "SIGINT") {
    process.kill(process.pid, "SIGINT");
    await delay(0);
  }
  return input;
});
