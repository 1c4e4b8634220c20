import { requireNativeModule } from "expo";
import { Platform } from "react-native";

/** What modules/camera-zoom defines in Swift and Kotlin. expo-camera does not expose this value. */
interface CameraZoomModule {
  getMaxZoomRatio(): number;
}

/** Returns the `zoom` prop, from 0 to 1, at which expo-camera magnifies by `zoomRatio`. */
export function toZoomFraction(zoomRatio: number): number {
  if (zoomRatio === 1) {
    return 0;
  }
  const maxZoomRatio = requireNativeModule<CameraZoomModule>("CameraZoom").getMaxZoomRatio();
  // The library's ratio is `maxZoomRatio ** zoom` on iOS and `maxZoomRatio * zoom` on Android.
  const fraction =
    Platform.OS === "ios" ? Math.log(zoomRatio) / Math.log(maxZoomRatio) : zoomRatio / maxZoomRatio;
  return Math.min(fraction, 1);
}
