import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "./Text";

interface SectionLabelProps {
  title: string;
  /** A count or short note at the end of the line. */
  detail?: string;
}

export function SectionLabel({ title, detail }: SectionLabelProps): ReactNode {
  return (
    <View style={styles.label}>
      <Text role="heading" variant="section" color="muted">
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 8,
    paddingHorizontal: 4,
    marginTop: 4,
    marginBottom: -4,
  },
});
