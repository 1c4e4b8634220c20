import { MAX_PHOTO_EDGE_PIXELS } from "@utebook/domain/limits";
import {
  type ActionCrop,
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from "expo-image-manipulator";

import { type CropArea, type ImageEditor, NO_EDITS } from "./images";

const JPEG_QUALITY = 0.8;

/** Each native image holds a full-size bitmap, so it is released before garbage collection. */
async function renderImage<TResult>(
  context: ImageManipulatorContext,
  readImage: (image: ImageRef) => TResult | Promise<TResult>,
): Promise<TResult> {
  const image = await context.renderAsync();
  try {
    return await readImage(image);
  } finally {
    image.release();
  }
}

function getCropRectangle(crop: CropArea, image: ImageRef): ActionCrop["crop"] {
  const originX = Math.floor(crop.left * image.width);
  const originY = Math.floor(crop.top * image.height);
  const width = Math.floor(crop.right * image.width) - originX;
  const height = Math.floor(crop.bottom * image.height) - originY;
  return { originX, originY, width, height };
}

export const expoImageEditor: ImageEditor = {
  async exportJpeg(sourceUri, { rotationDegrees = 0, crop = NO_EDITS.crop } = {}) {
    const context = ImageManipulator.manipulate(sourceUri);
    try {
      // iOS redraws the whole image on the main thread to rotate it, even by 0 degrees.
      if (rotationDegrees !== 0) {
        context.rotate(rotationDegrees);
      }
      const rectangle = await renderImage(context, (image) => getCropRectangle(crop, image));
      context.crop(rectangle);
      const longEdge = rectangle.width > rectangle.height ? "width" : "height";
      // `resize` also enlarges, so it runs only for an image over the limit.
      if (rectangle[longEdge] > MAX_PHOTO_EDGE_PIXELS) {
        context.resize({ [longEdge]: MAX_PHOTO_EDGE_PIXELS });
      }
      return await renderImage(context, (image) =>
        image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
      );
    } finally {
      context.release();
    }
  },
};
