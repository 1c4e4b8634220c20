import { GaugeIcon } from "phosphor-react-native/src/icons/Gauge";
import type { ReactNode } from "react";
import { Switch } from "react-native";

import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { useColors } from "../ui/theme";

interface OdometerPromptRowProps {
  isEnabled: boolean;
  onChange: (isEnabled: boolean) => void;
}

const TITLE = "Ask for the odometer";

export function OdometerPromptRow({ isEnabled, onChange }: OdometerPromptRowProps): ReactNode {
  const colors = useColors();
  return (
    <Row
      title={TITLE}
      subtitle="At first clock-on and at clock-off"
      leading={<IconTile icon={GaugeIcon} />}
      trailing={
        <Switch
          accessibilityLabel={TITLE}
          value={isEnabled}
          onValueChange={onChange}
          trackColor={{ false: colors.muted, true: colors.success }}
        />
      }
    />
  );
}
