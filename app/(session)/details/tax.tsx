export { TaxDetailsScreen as default } from "../../../src/profile/TaxDetailsScreen";
