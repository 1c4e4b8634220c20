import type { ReactNode } from "react";

import { Icon, type IconComponent } from "./Icon";
import { layout } from "./layout";
import { ScalePressable } from "./ScalePressable";
import { MIN_TOUCH_SIZE, RADIUS, useColors } from "./theme";

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  variant?: "filled" | "plain" | "accent";
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "filled",
  size = MIN_TOUCH_SIZE,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const backgroundColor = { filled: colors.raised, plain: "transparent", accent: colors.accent }[
    variant
  ];
  return (
    <ScalePressable
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        layout.center,
        { width: size, height: size, borderRadius: RADIUS.full, backgroundColor },
        isDisabled && { opacity: 0.4 },
      ]}
    >
      <Icon icon={icon} size={22} color={variant === "accent" ? "onAccent" : "text"} />
    </ScalePressable>
  );
}
