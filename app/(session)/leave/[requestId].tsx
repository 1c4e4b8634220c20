export { LeaveRequestScreen as default } from "../../../src/leave/LeaveRequestScreen";
