export { SuperFundScreen as default } from "../../../src/profile/SuperFundScreen";
