import { formatCents } from "@utebook/domain/money";
import { formatPriceBasis } from "@utebook/domain/unitPrice";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsLargeText } from "../ui/fontScale";
import { Text } from "../ui/Text";
import type { CatalogueItem } from "./products";

/** A catalogue price, as the value of a row. */
export function ItemPrice({ item }: { item: CatalogueItem }): ReactNode {
  return (
    <View style={useIsLargeText() ? styles.inline : styles.stacked}>
      <Text variant="strong">{formatCents(item.unitPriceCents)}</Text>
      <Text variant="secondary" color="muted">
        {formatPriceBasis(item)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { alignItems: "flex-end" },
  inline: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
});
