export { ScannerScreen as default } from "../../../src/materials/ScannerScreen";
