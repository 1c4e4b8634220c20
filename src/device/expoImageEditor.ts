import { MAX_PHOTO_EDGE_PIXELS } from "@utebook/domain/limits";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { CropArea, ImageEditor } from "./images";

const WHOLE_IMAGE: CropArea = { left: 0, top: 0, right: 1, bottom: 1 };
const JPEG_QUALITY = 0.8;

export const expoImageEditor: ImageEditor = {
  async exportJpeg(sourceUri, { rotationDegrees = 0, crop = WHOLE_IMAGE } = {}) {
    const context = ImageManipulator.manipulate(sourceUri).rotate(rotationDegrees);
    const rotatedImage = await context.renderAsync();
    const originX = Math.floor(crop.left * rotatedImage.width);
    const originY = Math.floor(crop.top * rotatedImage.height);
    const width = Math.floor(crop.right * rotatedImage.width) - originX;
    const height = Math.floor(crop.bottom * rotatedImage.height) - originY;
    context.crop({ originX, originY, width, height });
    // `resize` also enlarges, so it runs only for an image over the limit.
    if (Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS) {
      context.resize(
        width > height ? { width: MAX_PHOTO_EDGE_PIXELS } : { height: MAX_PHOTO_EDGE_PIXELS },
      );
    }
    const editedImage = await context.renderAsync();
    try {
      return await editedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      // Each holds a full-size bitmap that would otherwise wait for garbage collection.
      [rotatedImage, editedImage, context].forEach((sharedObject) => sharedObject.release());
    }
  },
};
