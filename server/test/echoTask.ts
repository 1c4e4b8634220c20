import { serveTasks } from "../src/processes/serveTasks";

serveTasks((input) => (input === "hang" ? new Promise(() => {}) : Promise.resolve(input)));
