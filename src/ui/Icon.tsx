import type { Icon as IconComponent, IconWeight } from "phosphor-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { type ColorName, useColors } from "./theme";

export type { IconComponent };

interface IconProps {
  /** Import it from `phosphor-react-native/src/icons/…`: the package's index adds 6 MB. */
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  weight?: IconWeight;
  /** Only for an icon that has no text beside it. */
  label?: string;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = "text",
  weight,
  label,
}: IconProps): ReactNode {
  const colors = useColors();
  const accessibilityProps = label
    ? ({ accessible: true, role: "img", "aria-label": label } as const)
    : { "aria-hidden": true };
  return (
    <View {...accessibilityProps}>
      <Glyph size={size} color={colors[color]} weight={weight} />
    </View>
  );
}
