import { type ReactNode, useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";

import type { Camera, CameraViewProps } from "../../src/device/camera";
import type { SimulatedDevice } from "./simulatedDevice";

export function createCameraStandIn(device: SimulatedDevice): Camera {
  function CameraView({ onCodeScanned }: CameraViewProps): ReactNode {
    const reportCode = useEffectEvent(() => {
      const code = device.scannedCode.getValue();
      if (code) {
        onCodeScanned?.(code);
      }
    });
    useEffect(() => device.scannedCode.subscribe(() => reportCode()), []);
    return <View accessible role="img" aria-label="Camera view" style={styles.view} />;
  }

  return {
    getPermission: async () => device.cameraPermission.getValue(),
    requestPermission: async () => device.cameraPermission.getValue(),
    View: CameraView,
  };
}

const styles = StyleSheet.create({
  view: { ...StyleSheet.absoluteFill, backgroundColor: "#2B2823" },
});
