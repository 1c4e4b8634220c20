import { useIsFocused, usePathname } from "expo-router";
import {
  type ComponentType,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from "react";
import { Image, StyleSheet, View } from "react-native";

import type { Camera, CameraViewProps } from "../../src/device/camera";
import type { ImageFile } from "../../src/device/images";
import { useObservable } from "../../src/session/useObservable";
import type { SimulatedDevice } from "./simulatedDevice";

/** `defaultImages` is keyed by pathname, and applies while `device` has no photo. */
export function createCameraStandIn(
  device: SimulatedDevice,
  defaultImages: Record<string, ImageFile> = {},
  Overlay?: ComponentType,
): Camera {
  function ActiveCameraView({
    ref,
    codeFormats = [],
    onCodeScanned,
    onReady,
    onStartFailure,
  }: CameraViewProps): ReactNode {
    const pathname = usePathname();
    const photo = useObservable(device.photo) ?? defaultImages[pathname];
    useImperativeHandle(ref, () => ({
      takePicture: async () =>
        photo ?? Promise.reject(new Error("takePicture requires supplyPhoto first")),
    }));
    const reportReady = useEffectEvent(() => onReady?.());
    useEffect(() => reportReady(), []);
    const reportFailure = useEffectEvent(() => onStartFailure?.());
    useEffect(() => device.cameraFailureCount.subscribe(() => reportFailure()), []);
    const reportCode = useEffectEvent(() => {
      const code = device.scannedCode.getValue();
      if (code) {
        onCodeScanned?.(code);
      }
    });
    useEffect(() => device.scannedCode.subscribe(() => reportCode()), []);
    const isQrScanner = codeFormats.includes("qr");
    useEffect(() => {
      device.isQrScannerOpen.setValue(isQrScanner);
      return () => device.isQrScannerOpen.setValue(false);
    }, [isQrScanner]);
    return (
      <View accessible role="img" aria-label="Camera view" style={styles.view}>
        {photo && (
          <Image
            source={{ uri: photo.uri }}
            resizeMode="contain"
            style={[StyleSheet.absoluteFill, photo.width > photo.height && styles.landscapePhoto]}
          />
        )}
        {Overlay && <Overlay />}
      </View>
    );
  }

  function CameraView(props: CameraViewProps): ReactNode {
    return useIsFocused() && <ActiveCameraView {...props} />;
  }

  return {
    getPermission: async () => device.cameraPermission.getValue(),
    requestPermission: async () => device.cameraPermission.getValue(),
    View: CameraView,
  };
}

const styles = StyleSheet.create({
  view: { ...StyleSheet.absoluteFill, backgroundColor: "#2B2823" },
  // Fits inside the business card frame.
  landscapePhoto: { left: "11%", right: "11%" },
});
