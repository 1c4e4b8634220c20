import { Badge } from "@mantine/core";
import type { Icon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { getToneProps, type Tone } from "./colors";

interface StatusChipProps {
  tone: Tone;
  icon: Icon;
  label: string;
}

export function StatusChip({ tone, icon: ChipIcon, label }: StatusChipProps): ReactNode {
  return (
    <Badge
      component="span"
      size="lg"
      px={10}
      miw="max-content"
      fz="sm"
      tt="none"
      lts={0}
      leftSection={<ChipIcon size={15} weight="bold" />}
      {...getToneProps(tone)}
    >
      {label}
    </Badge>
  );
}
