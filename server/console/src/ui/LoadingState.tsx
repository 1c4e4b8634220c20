import { Card, Group, Skeleton, Stack } from "@mantine/core";
import type { ReactNode } from "react";

const TITLE_WIDTHS = ["45%", "60%", "35%"];

export function LoadingState(): ReactNode {
  return (
    <Card role="status" aria-label="Loading" py={4}>
      {TITLE_WIDTHS.map((width) => (
        <Group key={width} gap="sm" py="sm">
          <Skeleton w={44} h={44} radius="md" />
          <Stack flex={1} gap={8}>
            <Skeleton w={width} h={14} />
            <Skeleton w="25%" h={10} />
          </Stack>
        </Group>
      ))}
    </Card>
  );
}
