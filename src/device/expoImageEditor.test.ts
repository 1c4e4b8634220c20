import { ImageManipulator } from "expo-image-manipulator";
import { expect, it, vi } from "vitest";

import { expoImageEditor } from "./expoImageEditor";

vi.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: vi.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

function mockSourceImage(width, height) {
  const image = { width, height, release: vi.fn(), saveAsync: vi.fn() };
  const context = {
    rotate: vi.fn(),
    crop: vi.fn(),
    resize: vi.fn(),
    release: vi.fn(),
    renderAsync: vi.fn(async () => image),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

it.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [800, 600, []],
])("resizes %i by %i with %j", async (width, height, expectedCalls) => {
  const context = mockSourceImage(width, height);

  await expoImageEditor.exportJpeg("file:///photo.heic");

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

it("crops in whole pixels", async () => {
  const context = mockSourceImage(1001, 2001);

  await expoImageEditor.exportJpeg("file:///photo.jpg", {
    crop: { left: 0.25, top: 0.5, right: 1, bottom: 1 },
  });

  expect(context.crop).toHaveBeenCalledWith({
    originX: 250,
    originY: 1000,
    width: 751,
    height: 1001,
  });
});

it("releases the native context when the source cannot be decoded", async () => {
  const context = mockSourceImage(0, 0);
  context.renderAsync.mockRejectedValue(new Error("Decoding failed"));

  await expect(expoImageEditor.exportJpeg("file:///broken.jpg")).rejects.toThrow("Decoding failed");

  expect(context.release).toHaveBeenCalledTimes(1);
});
