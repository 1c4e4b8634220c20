import { CameraView, Camera as CameraPermissions } from "expo-camera";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Camera, CameraViewProps } from "./camera";
import { toPermissionState } from "./expoPermission";

function ExpoCameraView({ codeFormats, onCodeScanned }: CameraViewProps): ReactNode {
  return (
    <CameraView
      accessibilityLabel="Camera view"
      style={StyleSheet.absoluteFill}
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
