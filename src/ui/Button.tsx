import type { IconWeight } from "phosphor-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { Icon, type IconComponent } from "./Icon";
import { layout } from "./layout";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";
import { type ColorName, CONTROL_HEIGHT, MIN_TOUCH_SIZE, useColors } from "./theme";

export type ButtonVariant = "primary" | "secondary" | "plain" | "destructive";

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof MIN_HEIGHTS;
  icon?: IconComponent;
  iconWeight?: IconWeight;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Truncates a longer label. */
  numberOfLines?: number;
  /** Defaults to `label`. Set it when several buttons on a screen share a label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const MIN_HEIGHTS = { compact: MIN_TOUCH_SIZE, regular: CONTROL_HEIGHT, large: 60 };

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: "onAccent",
  secondary: "text",
  plain: "text",
  destructive: "danger",
};

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  iconWeight = "bold",
  isDisabled = false,
  isBusy = false,
  numberOfLines,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const labelColor = isDisabled ? "muted" : LABEL_COLORS[variant];
  const isFilled = variant === "primary" || variant === "secondary";
  return (
    <ScalePressable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { minHeight: MIN_HEIGHTS[size] },
        isFilled && { backgroundColor: colors.raised },
        variant === "primary" &&
          !isDisabled && { backgroundColor: colors.accent, borderColor: colors.accentBorder },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isBusy && <Icon icon={icon} color={labelColor} weight={iconWeight} />}
      <Text
        variant={size === "large" ? "stackTitle" : "strong"}
        color={labelColor}
        isCentered
        numberOfLines={numberOfLines}
        style={layout.shrink}
      >
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 6,
    // Fully round for one line of text, without cutting into the corners of several.
    borderRadius: MIN_HEIGHTS.large / 2,
    borderWidth: 1,
    borderColor: "transparent",
  },
  disabled: { opacity: 0.6 },
});
