import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, useColors } from "./theme";

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Close"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

/** The library's own background and handle are announced as sliders, which they are not. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background]} />;
}

export function SheetHandle(): ReactNode {
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: useColors().muted }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    pointerEvents: "none",
  },
  handle: { alignItems: "center", padding: 10 },
  indicator: { width: 40, height: 5, borderRadius: RADIUS.full, opacity: 0.5 },
});
