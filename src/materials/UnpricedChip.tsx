import { TagIcon } from "phosphor-react-native/src/icons/Tag";
import type { ReactNode } from "react";

import { Chip } from "../ui/Chip";
import { useScaledWidth } from "../ui/fontScale";

const FULL_LABEL_MIN_WIDTH = 375;

export function UnpricedChip(): ReactNode {
  const label = useScaledWidth() < FULL_LABEL_MIN_WIDTH ? "To price" : "Office to price";
  return <Chip label={label} icon={TagIcon} tone="info" />;
}
