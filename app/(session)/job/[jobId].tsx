export { JobScreen as default } from "../../../src/materials/JobScreen";
