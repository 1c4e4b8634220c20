import { Card, Text } from "@mantine/core";
import type { ReactNode } from "react";

export function StatTile({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Card role="group" aria-label={label} py="sm">
      <Text size="sm" c="dimmed">
        {label}
      </Text>
      <Text fz="xl" fw={700}>
        {value}
      </Text>
    </Card>
  );
}
