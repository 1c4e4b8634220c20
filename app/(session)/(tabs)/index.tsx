export { TimeScreen as default } from "../../../src/timesheets/TimeScreen";
