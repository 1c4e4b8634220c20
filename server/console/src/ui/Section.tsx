import { Group, Stack, Text, Title } from "@mantine/core";
import type { ReactNode } from "react";

interface SectionProps {
  title: string;
  /** A note or a control at the end of the title's line. */
  detail?: ReactNode;
  children: ReactNode;
}

export function Section({ title, detail, children }: SectionProps): ReactNode {
  return (
    <Stack component="section" gap={8} mt={4}>
      <Group justify="space-between" align="flex-end" gap={4} px={4} c="dimmed">
        <Title order={2} fz="xs" fw={600} lh="1.25rem" tt="uppercase" lts="0.03em">
          {title}
        </Title>
        {detail && (
          <Text component="div" size="sm" fw={600}>
            {detail}
          </Text>
        )}
      </Group>
      {children}
    </Stack>
  );
}
