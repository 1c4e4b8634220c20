export { PhotoLineScreen as default } from "../../../src/materials/PhotoLineScreen";
