import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { layout } from "../ui/layout";
import { ScalePressable } from "../ui/ScalePressable";
import { RADIUS, useColors } from "../ui/theme";

interface ShutterButtonProps {
  isReady: boolean;
  isBusy: boolean;
  onPress: () => void;
}

export function ShutterButton({ isReady, isBusy, onPress }: ShutterButtonProps): ReactNode {
  const colors = useColors();
  return (
    <ScalePressable
      accessibilityLabel="Take photo"
      aria-busy={isBusy}
      disabled={!isReady || isBusy}
      onPress={onPress}
      style={[styles.ring, { borderColor: colors.text }]}
    >
      <View
        style={[
          layout.center,
          styles.disc,
          { backgroundColor: isReady ? colors.accent : colors.raised },
        ]}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors.onAccent} />}
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: "center",
    width: 80,
    height: 80,
    marginBottom: 4,
    padding: 4,
    borderWidth: 3,
    borderRadius: RADIUS.full,
  },
  disc: { flex: 1, borderRadius: RADIUS.full },
});
