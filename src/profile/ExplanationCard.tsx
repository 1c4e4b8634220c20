import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "../ui/Card";
import { Text } from "../ui/Text";

export function ExplanationCard({
  title,
  children,
}: {
  title: string;
  children: string;
}): ReactNode {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="rowTitle">
        {title}
      </Text>
      <Text variant="secondary" color="muted">
        {children}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, marginTop: 4 },
});
