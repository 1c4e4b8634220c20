import { Card, Text } from "@mantine/core";
import type { ReactNode } from "react";

import { Caption } from "./Caption";

export function StatTile({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Card role="group" aria-label={label} py="sm">
      <Caption>{label}</Caption>
      <Text fz="xl" fw={700}>
        {value}
      </Text>
    </Card>
  );
}
