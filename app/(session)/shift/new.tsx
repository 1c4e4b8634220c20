export { NewShiftScreen as default } from "../../../src/timesheets/NewShiftScreen";
