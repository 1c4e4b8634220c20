import { type BarcodeScanningResult, Camera as CameraPermissions, CameraView } from "expo-camera";
import { useIsFocused } from "expo-router";
import { type ReactNode, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import type { Camera, CameraViewProps } from "./camera";
import { toPermissionState } from "./expoPermission";
import { useServices } from "./ServicesContext";

function ExpoCameraView({
  ref,
  codeFormats = [],
  isTorchOn,
  zoom,
  onCodeScanned,
  onReady,
  onStartFailure,
}: CameraViewProps): ReactNode {
  const { logError } = useServices();
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!cameraRef.current) {
        throw new Error("takePicture requires a mounted camera view");
      }
      return cameraRef.current.takePictureAsync();
    },
  }));

  // Android's `data` is a display value that can omit part of the code; `raw` is complete.
  function reportCode({ raw, data, type }: BarcodeScanningResult): void {
    onCodeScanned?.({ text: raw ?? data, format: type });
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
      zoom={zoom}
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
