import { describe, expect, it } from "vitest";

import { NO_EDITS } from "../device/images";
import { fitSize, moveCorner, moveNearestCorner, rotateClockwise } from "./cropGeometry";

const TOP_LEFT = { horizontalEdge: "left", verticalEdge: "top" };

describe("moveCorner", () => {
  it("moves only the corner's own edges", () => {
    expect(moveCorner(NO_EDITS.crop, TOP_LEFT, 0.25, 0.5)).toEqual({
      left: 0.25,
      top: 0.5,
      right: 1,
      bottom: 1,
    });
  });

  it("stops at the image's edge", () => {
    expect(moveCorner(NO_EDITS.crop, TOP_LEFT, -1, -1)).toMatchObject({ left: 0, top: 0 });
  });

  it("stops short of the opposite corner", () => {
    expect(moveCorner(NO_EDITS.crop, TOP_LEFT, 2, 2)).toMatchObject({ left: 0.85, top: 0.85 });
  });
});

it("moveNearestCorner puts the top right corner on a point in that quadrant", () => {
  expect(moveNearestCorner(NO_EDITS.crop, 0.75, 0.25)).toEqual({
    left: 0,
    top: 0.25,
    right: 0.75,
    bottom: 1,
  });
});

it("rotateClockwise turns a crop at the top left into one at the top right", () => {
  const edits = { rotationDegrees: 270, crop: { left: 0, top: 0, right: 0.5, bottom: 0.25 } };

  expect(rotateClockwise(edits)).toEqual({
    rotationDegrees: 0,
    crop: { left: 0.75, top: 0, right: 1, bottom: 0.5 },
  });
});

it("fitSize keeps the aspect ratio", () => {
  expect(fitSize({ width: 3000, height: 4000 }, { width: 300, height: 200 })).toEqual({
    width: 150,
    height: 200,
  });
});
