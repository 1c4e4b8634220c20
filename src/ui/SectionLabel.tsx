import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { LabelledAction } from "./Banner";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";
import { GAP, MIN_TOUCH_SIZE } from "./theme";

interface SectionLabelProps {
  title: string;
  /** A count or short note at the end of the line. */
  detail?: string;
  /** A text button at the end of the line, which moves `detail` next to the title. */
  action?: LabelledAction;
}

export function SectionLabel({ title, detail, action }: SectionLabelProps): ReactNode {
  return (
    <View style={[styles.label, action && styles.labelWithAction]}>
      <Text role="heading" variant="section" color="muted">
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      ) : null}
      {action && (
        <ScalePressable
          accessibilityLabel={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text variant="strong" color="accentText">
            {action.label}
          </Text>
        </ScalePressable>
      )}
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
  // The button's touch target fills the gaps above and below the line.
  labelWithAction: {
    alignItems: "center",
    justifyContent: "flex-start",
    marginTop: -8,
    marginBottom: -GAP,
  },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", marginLeft: "auto" },
});
