import { sumBy } from "@utebook/domain/arithmetic";

import type { Box } from "./box";

const MIN_PIXEL_SCORE = 0.3;
const MIN_MEAN_SCORE = 0.5;
const MIN_PIXEL_COUNT = 12;

interface Point {
  x: number;
  y: number;
}

/** Returns the connected components of text in a row-major map of `scores` from 0 to 1. */
export function findRegions(scores: Float32Array, width: number): Point[][] {
  const isUnvisited = new Uint8Array(scores.map((score) => Number(score > MIN_PIXEL_SCORE)));
  const regions: Point[][] = [];
  for (let seed = isUnvisited.indexOf(1); seed !== -1; seed = isUnvisited.indexOf(1, seed)) {
    const indexes = [seed];
    isUnvisited[seed] = 0;
    for (const index of indexes) {
      const left = index % width === 0 ? index : index - 1;
      const right = index % width === width - 1 ? index : index + 1;
      for (const neighbor of [left, right, index - width, index + width]) {
        if (isUnvisited[neighbor]) {
          isUnvisited[neighbor] = 0;
          indexes.push(neighbor);
        }
      }
    }
    const meanScore = sumBy(indexes, (index) => scores[index] ?? 0) / indexes.length;
    if (indexes.length >= MIN_PIXEL_COUNT && meanScore >= MIN_MEAN_SCORE) {
      regions.push(
        indexes.map((index) => ({ x: (index % width) + 0.5, y: Math.floor(index / width) + 0.5 })),
      );
    }
  }
  return regions;
}

/** Returns the angle of the principal axis of `points`, from -π/2 to π/2. */
export function getPrincipalAngle(points: readonly Point[]): number {
  const meanX = sumBy(points, ({ x }) => x) / points.length;
  const meanY = sumBy(points, ({ y }) => y) / points.length;
  const covariance = sumBy(points, ({ x, y }) => (x - meanX) * (y - meanY));
  const varianceDifference = sumBy(points, ({ x, y }) => (x - meanX) ** 2 - (y - meanY) ** 2);
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

/** Returns the smallest box at `angle` around `points`. */
export function getBoundingBox(points: readonly Point[], angle: number): Box {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const horizontal = getExtent(points.map(({ x, y }) => x * cosine + y * sine));
  const vertical = getExtent(points.map(({ x, y }) => y * cosine - x * sine));
  return {
    centerX: horizontal.center * cosine - vertical.center * sine,
    centerY: horizontal.center * sine + vertical.center * cosine,
    width: Math.max(horizontal.length, 1),
    height: Math.max(vertical.length, 1),
    angle,
  };
}

function getExtent(values: number[]): { center: number; length: number } {
  const minimum = values.reduce((a, b) => Math.min(a, b));
  const maximum = values.reduce((a, b) => Math.max(a, b));
  return { center: (minimum + maximum) / 2, length: maximum - minimum };
}
