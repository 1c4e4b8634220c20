import { TagIcon } from "phosphor-react-native/src/icons/Tag";
import type { ReactNode } from "react";

import { Chip } from "../ui/Chip";

export function UnpricedChip(): ReactNode {
  return <Chip label="Office to price" icon={TagIcon} tone="info" />;
}
