import { requireNativeModule } from "expo";
import { Platform } from "react-native";
import { expect, it, vi } from "vitest";

import { toZoomFraction } from "./cameraZoom";

vi.mock("expo", () => ({ requireNativeModule: vi.fn() }));
vi.mock("react-native", () => ({ Platform: {} }));

it.each([
  ["android", 4, 0.5],
  ["android", 32, 0.0625],
  ["android", 1, 1],
  ["ios", 16, 0.25],
  ["ios", 1, 1],
])("on %s with a maximum of %i×, 2× is the fraction %d", (platform, maxZoomRatio, expected) => {
  Platform.OS = platform;
  requireNativeModule.mockReturnValue({ getMaxZoomRatio: () => maxZoomRatio });

  expect(toZoomFraction(2)).toBe(expected);
});

it("1× is the fraction 0", () => {
  expect(toZoomFraction(1)).toBe(0);
});
