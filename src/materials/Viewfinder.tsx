import { type ReactNode, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

import type { CameraViewProps, CodeFormat } from "../device/camera";
import { useServices } from "../device/ServicesContext";
import { CAMERA_FAILURE_MESSAGE } from "../photos/cameraMessages";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { ScanFrame } from "../ui/ScanFrame";
import { type ColorName, GAP, MIN_TOUCH_SIZE, PAGE_MARGIN, RADIUS } from "../ui/theme";
import { useToast } from "../ui/Toast";

interface ViewfinderProps extends Pick<CameraViewProps, "isTorchOn" | "onCodeScanned"> {
  frameColor: ColorName;
}

const CODE_FORMATS: CodeFormat[] = ["ean13", "ean8", "upc_a", "upc_e", "itf14", "code128"];
const FRAME_ASPECT_RATIO = 1.8;
// Lets a small code fill the frame from beyond the lens's closest focus.
const CLOSE_UP_ZOOM_RATIO = 2;

/**
 * The camera's preview. Its aiming frame is centred, where zoom magnifies and where a code's reported
 * position is most accurate. The frame shrinks when the panel below leaves it little room.
 */
export function Viewfinder({ frameColor, isTorchOn, onCodeScanned }: ViewfinderProps): ReactNode {
  const { camera } = useServices();
  const showToast = useToast();
  const [aspectRatio, setAspectRatio] = useState(FRAME_ASPECT_RATIO);
  const [isZoomedIn, setIsZoomedIn] = useState(false);
  const zoomRatio = isZoomedIn ? CLOSE_UP_ZOOM_RATIO : 1;

  function fitFrame({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    setAspectRatio(Math.max(FRAME_ASPECT_RATIO, width / Math.max(height, 1)));
  }

  return (
    <View style={layout.fill}>
      <View style={styles.preview}>
        <camera.View
          codeFormats={CODE_FORMATS}
          isTorchOn={isTorchOn}
          zoomRatio={zoomRatio}
          onCodeScanned={onCodeScanned}
          onStartFailure={() => showToast({ message: CAMERA_FAILURE_MESSAGE, isError: true })}
        />
      </View>
      <View
        onLayout={fitFrame}
        style={[
          layout.fill,
          layout.center,
          styles.frameArea,
          aspectRatio > FRAME_ASPECT_RATIO && styles.narrowFrameArea,
        ]}
      >
        <ScanFrame aspectRatio={aspectRatio} color={frameColor} />
      </View>
      <Button
        label={`${zoomRatio}×`}
        accessibilityLabel={isZoomedIn ? "Zoom out" : "Zoom in"}
        variant={isZoomedIn ? "primary" : "secondary"}
        size="compact"
        style={styles.zoomButton}
        onPress={() => setIsZoomedIn(!isZoomedIn)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends behind the panel's rounded corners.
  preview: { ...StyleSheet.absoluteFill, bottom: -RADIUS.sheet, overflow: "hidden" },
  frameArea: { overflow: "hidden" },
  // Keeps the frame clear of the zoom button.
  narrowFrameArea: { paddingHorizontal: 32 },
  zoomButton: {
    position: "absolute",
    right: PAGE_MARGIN,
    bottom: GAP,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
  },
});
