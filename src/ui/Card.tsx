import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { GAP, PAGE_MARGIN, PaletteContext, RADIUS, useColors } from "./theme";

interface CardProps extends ViewProps {
  /** Removes the padding and gap, for content that runs to the card's edges. */
  isFlush?: boolean;
}

export function Card({ isFlush = false, style, ...props }: CardProps): ReactNode {
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return <View style={[styles.card, colorStyle, !isFlush && styles.padded, style]} {...props} />;
}

/** The dark card that holds a screen's main figure or action, in both colour schemes. */
export function SummaryCard({ style, children, ...props }: ViewProps): ReactNode {
  const backgroundColor = useColors().surfaceInverse;
  return (
    <View style={[styles.summary, styles.padded, { backgroundColor }, style]} {...props}>
      <PaletteContext value="inverse">{children}</PaletteContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: "hidden" },
  summary: { borderRadius: RADIUS.sheet },
  padded: { padding: PAGE_MARGIN, gap: GAP },
});
