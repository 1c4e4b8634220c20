import { sumBy } from "@utebook/domain/arithmetic";

/** A rectangle rotated clockwise about its centre by `angle` radians. */
export interface Box {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
  angle: number;
}

export function getAspectRatio({ width, height }: Box): number {
  return width / height;
}

/** Rotates `box` by half a turn about its centre. */
export function invertBox(box: Box): Box {
  return { ...box, angle: box.angle + Math.PI };
}

/** Returns the weighted mean direction of `boxes`, from -π/2 to π/2. */
export function getMeanAngle(
  boxes: readonly Box[],
  getWeight = (box: Box): number => box.width,
): number {
  const sine = sumBy(boxes, (box) => getWeight(box) * Math.sin(2 * box.angle));
  const cosine = sumBy(boxes, (box) => getWeight(box) * Math.cos(2 * box.angle));
  return Math.atan2(sine, cosine) / 2;
}
