export { CaptureDetailScreen as default } from "../../../src/captures/CaptureDetailScreen";
