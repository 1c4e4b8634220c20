export { SessionLayout as default } from "../../src/shell/SessionLayout";
