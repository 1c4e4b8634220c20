import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle } from "react";
import { Image, StyleSheet, View } from "react-native";

import type { Camera, CameraViewProps } from "../../src/device/camera";
import { useObservable } from "../../src/session/useObservable";
import type { SimulatedDevice } from "./simulatedDevice";

export function createCameraStandIn(device: SimulatedDevice): Camera {
  function CameraView({ ref, onCodeScanned, onReady }: CameraViewProps): ReactNode {
    const photo = useObservable(device.photo);
    useImperativeHandle(ref, () => ({
      takePicture: async () =>
        photo ?? Promise.reject(new Error("takePicture requires supplyPhoto first")),
    }));
    const reportReady = useEffectEvent(() => onReady?.());
    useEffect(() => reportReady(), []);
    const reportCode = useEffectEvent(() => {
      const code = device.scannedCode.getValue();
      if (code) {
        onCodeScanned?.(code);
      }
    });
    useEffect(() => device.scannedCode.subscribe(() => reportCode()), []);
    return (
      <View accessible role="img" aria-label="Camera view" style={styles.view}>
        {photo && (
          <Image source={{ uri: photo.uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
        )}
      </View>
    );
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
