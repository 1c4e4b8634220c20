import { Box, Group, Text, Title } from "@mantine/core";
import { useDocumentTitle } from "@mantine/hooks";
import type { ReactNode } from "react";

interface PageHeaderProps {
  title: string;
  subtitle?: string;
  status?: ReactNode;
  /** The page's actions, with the primary action last. */
  children?: ReactNode;
}

export function PageHeader({ title, subtitle, status, children }: PageHeaderProps): ReactNode {
  useDocumentTitle(`${title} · Utebook Office`);
  return (
    <Group component="header" justify="space-between" mih={44}>
      <Box flex="1 1 14rem" miw={0}>
        <Group gap="sm">
          <Title miw={0}>{title}</Title>
          {status}
        </Group>
        {subtitle && <Text c="dimmed">{subtitle}</Text>}
      </Box>
      <Group gap="sm">{children}</Group>
    </Group>
  );
}
