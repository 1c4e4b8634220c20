export { BankAccountScreen as default } from "../../../src/profile/BankAccountScreen";
