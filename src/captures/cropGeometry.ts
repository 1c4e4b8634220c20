import type { CropArea, ImageEdits } from "../device/images";

export interface Size {
  width: number;
  height: number;
}

export interface Corner {
  horizontalEdge: "left" | "right";
  verticalEdge: "top" | "bottom";
}

const MIN_CROP_FRACTION = 0.15;

/** Moves a corner by fractions of the image, within the image and short of the opposite edges. */
export function moveCorner(
  crop: CropArea,
  corner: Corner,
  deltaX: number,
  deltaY: number,
): CropArea {
  "worklet";
  const movedEdges = {
    left: Math.max(0, Math.min(crop.left + deltaX, crop.right - MIN_CROP_FRACTION)),
    right: Math.min(1, Math.max(crop.right + deltaX, crop.left + MIN_CROP_FRACTION)),
    top: Math.max(0, Math.min(crop.top + deltaY, crop.bottom - MIN_CROP_FRACTION)),
    bottom: Math.min(1, Math.max(crop.bottom + deltaY, crop.top + MIN_CROP_FRACTION)),
  };
  return {
    ...crop,
    [corner.horizontalEdge]: movedEdges[corner.horizontalEdge],
    [corner.verticalEdge]: movedEdges[corner.verticalEdge],
  };
}

/** Moves the corner that is nearest to the point (`x`, `y`), in fractions of the image, onto it. */
export function moveNearestCorner(crop: CropArea, x: number, y: number): CropArea {
  const corner: Corner = {
    horizontalEdge: x < (crop.left + crop.right) / 2 ? "left" : "right",
    verticalEdge: y < (crop.top + crop.bottom) / 2 ? "top" : "bottom",
  };
  return moveCorner(crop, corner, x - crop[corner.horizontalEdge], y - crop[corner.verticalEdge]);
}

/** Adds a quarter turn clockwise. The crop turns too, so it keeps the same content. */
export function rotateClockwise({
  rotationDegrees,
  crop,
}: Required<ImageEdits>): Required<ImageEdits> {
  return {
    rotationDegrees: (rotationDegrees + 90) % 360,
    crop: { left: 1 - crop.bottom, top: crop.left, right: 1 - crop.top, bottom: crop.right },
  };
}

export function rotateSize({ width, height }: Size, rotationDegrees: number): Size {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Scales `size` to the largest that `bounds` contains. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.max(0, Math.min(bounds.width / size.width, bounds.height / size.height));
  return { width: size.width * scale, height: size.height * scale };
}
