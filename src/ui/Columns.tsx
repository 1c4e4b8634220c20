import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { GAP } from "./theme";

interface ColumnsProps {
  /** The narrowest column at normal text size. Columns wrap when they cannot all have it. */
  minWidth?: number;
  children: ReactNode;
}

/** Lays its children out side by side at equal widths. */
export function Columns({ minWidth = 128, children }: ColumnsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale };
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
});
