export { TripScreen as default } from "../../../src/vehicles/TripScreen";
