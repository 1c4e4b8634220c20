import { getPendingResultAsync, launchCameraAsync } from "expo-image-picker";

import type { PhotoPicker } from "./images";

export const expoPhotoPicker: PhotoPicker = {
  async takePhoto() {
    const { assets } = await launchCameraAsync({ mediaTypes: "images" });
    return assets?.[0]?.uri ?? null;
  },
  async getPendingPhoto() {
    const result = await getPendingResultAsync();
    if (result && "code" in result) {
      throw new Error(`The pending photo failed with ${result.code}: ${result.message}`);
    }
    return result?.assets?.[0]?.uri ?? null;
  },
};
