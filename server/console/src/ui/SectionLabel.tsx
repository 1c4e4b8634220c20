import { Group, Text, Title } from "@mantine/core";
import type { ReactNode } from "react";

export function SectionLabel({
  children,
  detail,
}: {
  children: ReactNode;
  detail?: string;
}): ReactNode {
  return (
    <Group justify="space-between" px={4} mih={20} c="dimmed">
      <Title order={2} fz="xs" fw={600} tt="uppercase" lts="0.03em">
        {children}
      </Title>
      {detail && (
        <Text size="sm" fw={600}>
          {detail}
        </Text>
      )}
    </Group>
  );
}
