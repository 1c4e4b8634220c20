export { LogBookScreen as default } from "../../../src/vehicles/LogBookScreen";
