import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconComponent } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { type ColorName, MIN_TOUCH_SIZE, RADIUS, type Tone, TONE_COLORS, useColors } from "./theme";

function Tile({ children }: { children: ReactNode }): ReactNode {
  const shape = { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: RADIUS.field };
  return (
    <View aria-hidden style={[layout.center, shape, { backgroundColor: useColors().raised }]}>
      {children}
    </View>
  );
}

/** The rounded square at the start of a row. */
export function IconTile({ icon, color }: { icon: IconComponent; color?: ColorName }): ReactNode {
  return (
    <Tile>
      <Icon icon={icon} size={22} color={color} />
    </Tile>
  );
}

export function InitialsTile({ name }: { name: string }): ReactNode {
  const initials = name
    .split(/\s+/, 2)
    .map(([firstCharacter = ""]) => firstCharacter.toUpperCase());
  return (
    <Tile>
      <Text variant="label" allowFontScaling={false}>
        {initials.join("")}
      </Text>
    </Tile>
  );
}

interface IconCircleProps {
  icon: IconComponent;
  size: number;
  tone?: Tone;
}

/** The round illustration of a state. */
export function IconCircle({ icon, size, tone = "neutral" }: IconCircleProps): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  const shape = { width: size, height: size, borderRadius: RADIUS.full };
  return (
    <View style={[layout.center, shape, { backgroundColor: useColors()[background] }]}>
      <Icon icon={icon} size={Math.round(size * 0.48)} color={foreground} weight="fill" />
    </View>
  );
}
