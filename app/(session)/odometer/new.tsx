export { NewReadingScreen as default } from "../../../src/vehicles/NewReadingScreen";
