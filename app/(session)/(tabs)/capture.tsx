export { CaptureScreen as default } from "../../../src/captures/CaptureScreen";
