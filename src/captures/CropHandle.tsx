import type { ReactNode } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { CropArea } from "../device/images";
import { layout } from "../ui/layout";
import { RADIUS, useColors } from "../ui/theme";
import { type Corner, moveCorner, type Size } from "./cropGeometry";

interface CropHandleProps {
  corner: Corner;
  savedCrop: CropArea;
  /** Follows the finger on the UI thread. */
  liveCrop: SharedValue<CropArea>;
  imageSize: Size;
  onChange: (crop: CropArea) => void;
}

export const HANDLE_SIZE = 48;

const STEP_FRACTION = 0.05;

function listMoveActions({
  horizontalEdge,
  verticalEdge,
}: Corner): { name: string; label: string; stepX: number; stepY: number }[] {
  const inwardX = horizontalEdge === "left" ? 1 : -1;
  const inwardY = verticalEdge === "top" ? 1 : -1;
  return [
    { name: "increment", label: "Move in", stepX: inwardX, stepY: inwardY },
    { name: "decrement", label: "Move out", stepX: -inwardX, stepY: -inwardY },
    { name: "moveLeft", label: "Move left", stepX: -1, stepY: 0 },
    { name: "moveRight", label: "Move right", stepX: 1, stepY: 0 },
    { name: "moveUp", label: "Move up", stepX: 0, stepY: -1 },
    { name: "moveDown", label: "Move down", stepX: 0, stepY: 1 },
  ];
}

export function CropHandle({
  corner,
  savedCrop,
  liveCrop,
  imageSize: { width, height },
  onChange,
}: CropHandleProps): ReactNode {
  const colors = useColors();
  const { horizontalEdge, verticalEdge } = corner;
  const startCrop = useSharedValue(savedCrop);
  const moveActions = listMoveActions(corner);

  const panGesture = Gesture.Pan()
    .minDistance(0)
    .onBegin(() => {
      startCrop.set(liveCrop.get());
    })
    .onUpdate(({ translationX, translationY }) => {
      liveCrop.set(
        moveCorner(startCrop.get(), corner, translationX / width, translationY / height),
      );
    })
    .onEnd(() => {
      scheduleOnRN(onChange, liveCrop.get());
    });

  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: liveCrop.get()[horizontalEdge] * width },
      { translateY: liveCrop.get()[verticalEdge] * height },
    ],
  }));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = moveActions.find(({ name }) => name === nativeEvent.actionName);
    if (action) {
      onChange(
        moveCorner(savedCrop, corner, action.stepX * STEP_FRACTION, action.stepY * STEP_FRACTION),
      );
    }
  }

  const formatEdge = (edge: keyof CropArea): string => `${Math.round(savedCrop[edge] * 100)}%`;
  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View
        accessible
        accessibilityRole="adjustable"
        aria-label={`Crop, ${verticalEdge} ${horizontalEdge} corner`}
        aria-valuetext={`${formatEdge(horizontalEdge)} across, ${formatEdge(verticalEdge)} down`}
        accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={handleAccessibilityAction}
        style={[layout.center, styles.handle, positionStyle]}
      >
        <View
          style={[styles.knob, { backgroundColor: colors.accent, borderColor: colors.onAccent }]}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { position: "absolute", left: 0, top: 0, width: HANDLE_SIZE, height: HANDLE_SIZE },
  knob: { width: 28, height: 28, borderRadius: RADIUS.full, borderWidth: 3 },
});
