export { SyncScreen as default } from "../../src/shell/SyncScreen";
