// Runs one task and never stops its `TaskProcess`.
import { TaskProcess } from "../src/processes/taskProcess";

await new TaskProcess(new URL("echoTask.ts", import.meta.url), 50_000).runTask("a");
