import { type BarcodeScanningResult, Camera as CameraPermissions, CameraView } from "expo-camera";
import { useIsFocused } from "expo-router";
import { type ReactNode, useImperativeHandle, useRef } from "react";
import { type LayoutRectangle, StyleSheet } from "react-native";

import type { Camera, CameraViewProps } from "./camera";
import { toZoomFraction } from "./cameraZoom";
import { isCodeVisible } from "./codeVisibility";
import { toPermissionState } from "./expoPermission";
import { useServices } from "./ServicesContext";

function ExpoCameraView({
  ref,
  codeFormats = [],
  isTorchOn,
  zoomRatio = 1,
  onCodeScanned,
  onReady,
  onStartFailure,
}: CameraViewProps): ReactNode {
  const { logError } = useServices();
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraView>(null);
  const viewSize = useRef<LayoutRectangle>(null);
  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!cameraRef.current) {
        throw new Error("takePicture requires a mounted camera view");
      }
      return cameraRef.current.takePictureAsync();
    },
  }));

  // Android's `data` is a display value that can omit part of the code; `raw` is complete.
  function reportCode({ raw, data, type, bounds }: BarcodeScanningResult): void {
    const isVisible = viewSize.current === null || isCodeVisible(bounds, viewSize.current);
    onCodeScanned?.({ text: raw ?? data, format: type, isVisible });
  }

  // A covered screen stays mounted, and only one view at a time can hold the camera.
  if (!isFocused) {
    return null;
  }
  return (
    <CameraView
      ref={cameraRef}
      accessibilityLabel="Camera view"
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      zoom={toZoomFraction(zoomRatio)}
      onLayout={({ nativeEvent }) => (viewSize.current = nativeEvent.layout)}
      onCameraReady={onReady}
      onMountError={(error) => {
        logError(error);
        onStartFailure?.();
      }}
      barcodeScannerSettings={{ barcodeTypes: codeFormats }}
      // Android restarts the camera when this prop comes or goes, so it ignores `onCodeScanned`.
      onBarcodeScanned={codeFormats.length > 0 ? reportCode : undefined}
    />
  );
}

export const expoCamera: Camera = {
  getPermission: async () => toPermissionState(await CameraPermissions.getCameraPermissionsAsync()),
  requestPermission: async () =>
    toPermissionState(await CameraPermissions.requestCameraPermissionsAsync()),
  View: ExpoCameraView,
};
