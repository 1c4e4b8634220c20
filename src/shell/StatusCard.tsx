import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "../ui/Card";
import { useIsLargeText } from "../ui/fontScale";
import type { IconComponent } from "../ui/Icon";
import { IconCircle } from "../ui/IconTile";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import type { Tone } from "../ui/theme";

export interface StatusCardProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  subtitle: string;
  message: string;
  /** The next steps. */
  children: ReactNode;
}

export function StatusCard({
  icon,
  tone,
  title,
  subtitle,
  message,
  children,
}: StatusCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <View style={isLargeText ? layout.column : layout.row}>
        <IconCircle icon={icon} size={56} tone={tone} />
        <View style={layout.shrink}>
          <Text role="heading" variant="stackTitle">
            {title}
          </Text>
          <Text variant="secondary" color="muted">
            {subtitle}
          </Text>
        </View>
      </View>
      <Text color="muted">{message}</Text>
      {children}
    </Card>
  );
}
