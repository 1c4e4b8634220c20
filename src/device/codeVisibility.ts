import type { BarcodeBounds, BarcodeSize } from "expo-camera";

/**
 * Both platforms scan the camera's whole image and report `bounds` in view coordinates. Only a code
 * entirely outside the view is hidden, so the empty bounds of an unknown position count as visible.
 */
export function isCodeVisible({ origin, size }: BarcodeBounds, viewSize: BarcodeSize): boolean {
  return (
    origin.x + size.width >= 0 &&
    origin.y + size.height >= 0 &&
    origin.x <= viewSize.width &&
    origin.y <= viewSize.height
  );
}
