import { Card, Center, Stack } from "@mantine/core";
import type { ReactNode } from "react";

import { Brand } from "../ui/Brand";
import { PageHeader } from "../ui/PageHeader";

interface SessionLayoutProps {
  title: string;
  subtitle: string;
  /** A CSS length. */
  width?: string;
  children: ReactNode;
}

export function SessionLayout({
  title,
  subtitle,
  width = "28rem",
  children,
}: SessionLayoutProps): ReactNode {
  return (
    <Center component="main" mih="100dvh" p="md" bg="var(--color-inverse)">
      <Stack w="100%" maw={width} gap="lg">
        <Center c="var(--color-on-inverse)">
          <Brand />
        </Center>
        <Card radius="xl" p="xl">
          <Stack>
            <PageHeader title={title} subtitle={subtitle} />
            {children}
          </Stack>
        </Card>
      </Stack>
    </Center>
  );
}
