export { NewTripScreen as default } from "../../../src/vehicles/NewTripScreen";
