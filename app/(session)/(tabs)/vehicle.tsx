export { VehicleScreen as default } from "../../../src/vehicles/VehicleScreen";
