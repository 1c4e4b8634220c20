import { Camera as CameraPermissions, CameraView } from "expo-camera";
import { type ReactNode, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import type { Camera, CameraViewProps } from "./camera";
import { toPermissionState } from "./expoPermission";

function ExpoCameraView({
  ref,
  codeFormats = [],
  isTorchOn,
  zoom,
  onCodeScanned,
  onReady,
}: CameraViewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!cameraRef.current) {
        throw new Error("takePicture requires a mounted camera view");
      }
      return cameraRef.current.takePictureAsync();
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      accessibilityLabel="Camera view"
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      zoom={zoom}
      onCameraReady={onReady}
      barcodeScannerSettings={{ barcodeTypes: codeFormats }}
      // Android's `data` is a display value that can omit part of the code; `raw` is complete.
      onBarcodeScanned={
        onCodeScanned &&
        (({ raw, data, type }) => onCodeScanned({ text: raw ?? data, format: type }))
      }
    />
  );
}

export const expoCamera: Camera = {
  getPermission: async () => toPermissionState(await CameraPermissions.getCameraPermissionsAsync()),
  requestPermission: async () =>
    toPermissionState(await CameraPermissions.requestCameraPermissionsAsync()),
  View: ExpoCameraView,
};
