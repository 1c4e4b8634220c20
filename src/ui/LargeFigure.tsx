import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "./Text";

/** A summary card's main number. Its unit wraps beneath it when the two do not fit on one line. */
export function LargeFigure({ value, unit }: { value: string; unit: string }): ReactNode {
  return (
    <View accessible aria-label={`${value} ${unit}`} style={styles.figure}>
      <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="heading" color="muted">
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
});
