export { ReadingScreen as default } from "../../../src/vehicles/ReadingScreen";
