import { TagIcon } from "phosphor-react-native/src/icons/Tag";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { Chip } from "../ui/Chip";

const FULL_LABEL_MIN_WIDTH = 375;

export function UnpricedChip(): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const label = width / fontScale < FULL_LABEL_MIN_WIDTH ? "To price" : "Office to price";
  return <Chip label={label} icon={TagIcon} tone="info" />;
}
