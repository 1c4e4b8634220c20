import { Group, Image, Text } from "@mantine/core";
import type { ReactNode } from "react";

import logoUrl from "../../../../assets/logo.svg";

export function Brand(): ReactNode {
  return (
    <Group gap={10} wrap="nowrap">
      <Image src={logoUrl} alt="" w={36} h={36} radius={9} />
      <Text size="lg" fw={800}>
        Utebook Office
      </Text>
    </Group>
  );
}
