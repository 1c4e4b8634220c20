import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";

import { layout } from "../ui/layout";
import { rotateSize, type Size } from "./cropGeometry";
import type { ScanPage } from "./scanStore";

/** A page's photo, rotated. `size` is the size after rotation. */
export function PageImage({ page, size }: { page: ScanPage; size: Size }): ReactNode {
  const { uri, rotationDegrees } = page;
  return (
    <View aria-hidden style={[layout.center, size]}>
      <View
        style={[
          rotateSize(size, rotationDegrees),
          { transform: [{ rotate: `${rotationDegrees}deg` }] },
        ]}
      >
        <Image source={{ uri }} accessibilityLabel="" style={layout.fill} />
      </View>
    </View>
  );
}
