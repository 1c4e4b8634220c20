export { CardScanScreen as default } from "../../../src/captures/CardScanScreen";
