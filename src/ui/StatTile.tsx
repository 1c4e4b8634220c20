import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "./Card";
import { Text } from "./Text";

interface StatTileProps {
  label: string;
  value: string;
  detail?: string;
}

/** One figure in a card. Put several in `Columns`. */
export function StatTile({ label, value, detail }: StatTileProps): ReactNode {
  return (
    <Card accessible isFlush style={styles.tile}>
      <Text variant="secondary" color="muted">
        {label}
      </Text>
      <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      {detail ? (
        <Text variant="secondary" color="muted">
          {detail}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingVertical: 12, paddingLeft: 14, paddingRight: 4 },
});
