import { Card, Center, Stack, Text, Title } from "@mantine/core";
import type { Icon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { getToneProps, type Tone } from "./colors";

interface EmptyStateProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  message: string;
  /** The action for the next step. */
  children?: ReactNode;
}

export function EmptyState({
  icon: StateIcon,
  tone = "neutral",
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Card py={56}>
      <Stack align="center" gap={8} ta="center">
        <Center w={72} h={72} mb={8} bdrs="lg" {...getToneProps(tone)}>
          <StateIcon size={34} weight="duotone" />
        </Center>
        <Title order={2} maw="100%">
          {title}
        </Title>
        <Text c="dimmed" w="100%" maw="26rem" mb="sm">
          {message}
        </Text>
        {children}
      </Stack>
    </Card>
  );
}
