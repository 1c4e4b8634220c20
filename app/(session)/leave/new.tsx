export { TimeOffScreen as default } from "../../../src/leave/TimeOffScreen";
