export { ShiftScreen as default } from "../../../src/timesheets/ShiftScreen";
