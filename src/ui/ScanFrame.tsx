import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, RADIUS, useColors } from "./theme";

interface ScanFrameProps {
  aspectRatio: number;
  color?: ColorName;
}

/** The outline that shows where to aim the camera. */
export function ScanFrame({ aspectRatio, color = "accent" }: ScanFrameProps): ReactNode {
  return <View style={[styles.frame, { aspectRatio, borderColor: useColors()[color] }]} />;
}

const styles = StyleSheet.create({
  frame: { width: "72%", borderWidth: 4, borderRadius: RADIUS.sheet, pointerEvents: "none" },
});
