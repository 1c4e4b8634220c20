export { CashOutScreen as default } from "../../../src/leave/CashOutScreen";
