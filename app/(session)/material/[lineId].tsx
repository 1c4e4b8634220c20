export { LineScreen as default } from "../../../src/materials/LineScreen";
