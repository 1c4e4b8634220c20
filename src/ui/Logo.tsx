import { Image } from "expo-image";
import type { ReactNode } from "react";

import icon from "../../assets/icon.png";

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Image
      source={icon}
      accessibilityLabel=""
      style={{ width: size, height: size, borderRadius: size * 0.23 }}
    />
  );
}
