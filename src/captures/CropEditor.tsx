import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import type { CropArea } from "../device/images";
import { layout } from "../ui/layout";
import { RADIUS, useColors } from "../ui/theme";
import { type Corner, fitSize, moveNearestCorner, rotateSize, type Size } from "./cropGeometry";
import { CropHandle, HANDLE_SIZE } from "./CropHandle";
import { PageImage } from "./PageImage";
import type { ScanPage } from "./scanStore";

interface CropEditorProps {
  page: ScanPage;
  onChange: (crop: CropArea) => void;
}

const CORNERS: Corner[] = [
  { verticalEdge: "top", horizontalEdge: "left" },
  { verticalEdge: "top", horizontalEdge: "right" },
  { verticalEdge: "bottom", horizontalEdge: "left" },
  { verticalEdge: "bottom", horizontalEdge: "right" },
];

/** A page with a crop whose corners move by a drag, a tap or a screen reader's actions. */
export function CropEditor({ page, onChange }: CropEditorProps): ReactNode {
  const colors = useColors();
  const [editorSize, setEditorSize] = useState<Size>({ width: 0, height: 0 });
  const liveCrop = useSharedValue(page.crop);
  useEffect(() => liveCrop.set(page.crop), [liveCrop, page.crop]);

  const imageSize = fitSize(rotateSize(page, page.rotationDegrees), {
    width: editorSize.width - HANDLE_SIZE,
    height: editorSize.height - HANDLE_SIZE,
  });
  // The mask's borders dim what the crop leaves out.
  const maskStyle = useAnimatedStyle(() => ({
    borderLeftWidth: liveCrop.get().left * imageSize.width,
    borderTopWidth: liveCrop.get().top * imageSize.height,
    borderRightWidth: (1 - liveCrop.get().right) * imageSize.width,
    borderBottomWidth: (1 - liveCrop.get().bottom) * imageSize.height,
  }));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) =>
      onChange(moveNearestCorner(page.crop, x / imageSize.width, y / imageSize.height)),
    );

  return (
    <View
      onLayout={(event) => setEditorSize(event.nativeEvent.layout)}
      style={[layout.center, styles.editor, { backgroundColor: colors.surface }]}
    >
      <View style={styles.handleArea}>
        <GestureDetector gesture={tapGesture}>
          <View collapsable={false}>
            <PageImage page={page} size={imageSize} />
            <Animated.View
              style={[StyleSheet.absoluteFill, { borderColor: colors.scrim }, maskStyle]}
            >
              <View style={[styles.outline, { borderColor: colors.accent }]} />
            </Animated.View>
          </View>
        </GestureDetector>
        {CORNERS.map((corner) => (
          <CropHandle
            key={corner.verticalEdge + corner.horizontalEdge}
            corner={corner}
            savedCrop={page.crop}
            liveCrop={liveCrop}
            imageSize={imageSize}
            onChange={onChange}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, minHeight: 240, borderRadius: RADIUS.card },
  // Android delivers no touch outside a parent's bounds, so this view contains the whole handles.
  handleArea: { position: "absolute", padding: HANDLE_SIZE / 2 },
  outline: { flex: 1, borderWidth: 2 },
});
