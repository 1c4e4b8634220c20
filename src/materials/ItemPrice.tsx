import { formatCents } from "@utebook/domain/money";
import { formatPriceBasis } from "@utebook/domain/unitPrice";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../ui/Text";
import type { CatalogueItem } from "./products";

/** A catalogue price at the end of a row. */
export function ItemPrice({ item }: { item: CatalogueItem }): ReactNode {
  return (
    <View style={styles.price}>
      <Text variant="strong" numberOfLines={1} adjustsFontSizeToFit>
        {formatCents(item.unitPriceCents)}
      </Text>
      <Text variant="secondary" color="muted">
        {formatPriceBasis(item)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: "flex-end", maxWidth: "40%" },
});
