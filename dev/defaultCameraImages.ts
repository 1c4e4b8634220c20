import type { ImageFile } from "../src/device/images";
import { SAMPLE_IMAGES } from "../src/sample/sampleCaptures";

const BARCODE_LABEL_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="780" height="1688">
  <g transform="rotate(-3 390 580)">
    <rect x="190" y="515" width="400" height="120" rx="8" fill="#eee"/>
    <path d="M220 575H560" stroke="#111" stroke-width="84" stroke-dasharray="5 4 11 4 4 9 14 4 4 4 9 8"/>
  </g>
</svg>`;

/** What the camera sees while no photo has been supplied, by the pathname of its screen. */
export const DEFAULT_CAMERA_IMAGES: Record<string, ImageFile> = {
  "/captures/docket": SAMPLE_IMAGES.docket,
  "/captures/card": SAMPLE_IMAGES.card,
  "/material/scan": {
    uri: `data:image/svg+xml;base64,${btoa(BARCODE_LABEL_SVG)}`,
    width: 780,
    height: 1688,
  },
};
