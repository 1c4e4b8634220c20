export { LeaveRequestsScreen as default } from "../../../src/leave/LeaveRequestsScreen";
