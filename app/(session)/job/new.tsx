export { ProvisionalJobScreen as default } from "../../../src/timesheets/ProvisionalJobScreen";
