export { DocketScanScreen as default } from "../../../src/captures/DocketScanScreen";
