import { expoImageEditor } from "../../src/device/expoImageEditor";
import type { ImageEditor } from "../../src/device/images";

export function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** The phone's own editor runs in a browser. Its blob URL is replaced by one that can be stored. */
export const browserImageEditor: ImageEditor = {
  async exportJpeg(sourceUri, edits) {
    const image = await expoImageEditor.exportJpeg(sourceUri, edits);
    const response = await fetch(image.uri);
    return { ...image, uri: await readDataUrl(await response.blob()) };
  },
};
