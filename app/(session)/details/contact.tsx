export { ContactDetailsScreen as default } from "../../../src/profile/ContactDetailsScreen";
