export { DayScreen as default } from "../../../src/timesheets/DayScreen";
