import { expect, it } from "vitest";

import { CHANNEL_COUNT } from "./bitmap";
import { measureLine } from "./measureLine";

const BOX = { centerX: 120, centerY: 12, width: 240, height: 24, angle: 0 };

/** Draws black vertical strokes, 2 pixels wide, along the middle of `BOX`. */
function drawStrokes({ strokeHeight = 16, strokePitch = 12 }) {
  const { width, height, centerY } = BOX;
  const pixels = new Uint8Array(width * height * CHANNEL_COUNT).fill(255);
  for (let y = centerY - strokeHeight / 2; y < centerY + strokeHeight / 2; y++) {
    for (let x = 2; x < width; x += strokePitch) {
      const offset = (y * width + x) * CHANNEL_COUNT;
      pixels.fill(0, offset, offset + 2 * CHANNEL_COUNT);
    }
  }
  return { pixels, width, height };
}

it("keeps a box that fits its text", () => {
  expect(measureLine(drawStrokes({ strokeHeight: 16 }), BOX).box).toEqual(BOX);
});

it("reduces the height of a box around small print", () => {
  expect(measureLine(drawStrokes({ strokeHeight: 12 }), BOX).box.height).toBeCloseTo(18, 0);
});

it.each([
  ["from the width for a wide font", 12, 19],
  ["from the strokes for a narrow font", 6, 32],
])("estimates the character count %s", (_, strokePitch, expectedCount) => {
  expect(measureLine(drawStrokes({ strokePitch }), BOX).estimatedCharacterCount).toBe(
    expectedCount,
  );
});
