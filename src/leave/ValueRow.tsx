import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsLargeText } from "../ui/fontScale";
import { Text } from "../ui/Text";
import { type ColorName, GAP, PAGE_MARGIN } from "../ui/theme";

interface ValueRowProps {
  label: string;
  value: string;
  color?: ColorName;
}

/** A row of a `RowGroup`. The value moves beneath the label when both do not fit on one line. */
export function ValueRow({ label, value, color }: ValueRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={[styles.row, !isLargeText && styles.inline]}>
      <Text variant="rowTitle">{label}</Text>
      <Text variant="strong" color={color}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: PAGE_MARGIN, paddingVertical: 15 },
  inline: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: GAP,
  },
});
