import { usePathname } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";

// `ScanFrame` is the only element of the scanner screen with an inline aspect ratio.
const SCAN_FRAME_SELECTOR = '[style*="aspect-ratio"]';
const ALIGN_INTERVAL_MS = 100;

function alignWithScanFrame(label: SVGSVGElement | null): void {
  const frame = document.querySelector(SCAN_FRAME_SELECTOR)?.getBoundingClientRect();
  for (const property of ["left", "top", "width", "height"] as const) {
    label?.style.setProperty(property, `${frame?.[property] ?? 0}px`);
  }
}

/** Draws a barcode in the middle of the product scanner's frame, whose position varies. */
export function BarcodeLabel(): ReactNode {
  const isScanner = usePathname() === "/material/scan";
  const labelRef = useRef<SVGSVGElement>(null);
  useEffect(() => {
    const intervalId = setInterval(() => alignWithScanFrame(labelRef.current), ALIGN_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return (
    isScanner && (
      <svg ref={labelRef} viewBox="0 0 560 200" style={{ position: "fixed", width: 0 }}>
        <g transform="rotate(-3 280 100)">
          <rect x="80" y="40" width="400" height="120" rx="8" fill="#EEE" />
          <path
            d="M110 100H450"
            stroke="#111"
            strokeWidth="84"
            strokeDasharray="5 4 11 4 4 9 14 4 4 4 9 8"
          />
        </g>
      </svg>
    )
  );
}
