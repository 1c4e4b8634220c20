import { type ReactNode, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

import { layout } from "../ui/layout";
import { ScanFrame } from "../ui/ScanFrame";
import type { ColorName } from "../ui/theme";

const ASPECT_RATIO = 1.8;
// The height above the tallest panel on a typical phone, so the frame keeps its position between scans.
const MAX_HEIGHT = 320;

/** The aiming frame. It shrinks when the panel below leaves it little room. */
export function Viewfinder({ color }: { color: ColorName }): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(ASPECT_RATIO);

  function fitFrame({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    setAspectRatio(Math.max(ASPECT_RATIO, width / Math.max(height, 1)));
  }

  return (
    <View
      onLayout={fitFrame}
      style={[
        layout.fill,
        layout.center,
        styles.area,
        aspectRatio > ASPECT_RATIO && styles.narrowArea,
      ]}
    >
      <ScanFrame aspectRatio={aspectRatio} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { maxHeight: MAX_HEIGHT, overflow: "hidden" },
  // Keeps the frame clear of the zoom button.
  narrowArea: { paddingHorizontal: 32 },
});
