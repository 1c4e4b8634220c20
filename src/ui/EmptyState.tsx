import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconComponent } from "./Icon";
import { IconCircle } from "./IconTile";
import { layout } from "./layout";
import { Text } from "./Text";
import type { Tone } from "./theme";

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  tone?: Tone;
  /** The next step, usually a button. */
  children?: ReactNode;
}

/** Says what happened and what to do next: for empty, denied and failed states. */
export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps): ReactNode {
  return (
    <View style={[layout.center, layout.column, styles.state]}>
      <IconCircle icon={icon} size={88} tone={tone} />
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="muted" isCentered>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingHorizontal: 12, paddingVertical: 24 },
});
