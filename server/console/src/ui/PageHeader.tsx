import { Box, Group, Text, Title } from "@mantine/core";
import { useDocumentTitle } from "@mantine/hooks";
import type { ReactNode } from "react";

interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** A chip or a control beside the title. */
  status?: ReactNode;
  /** The page's actions, with the primary action last. */
  children?: ReactNode;
}

export function PageHeader({ title, subtitle, status, children }: PageHeaderProps): ReactNode {
  useDocumentTitle(`${title} · Utebook Office`);
  return (
    <Group component="header" justify="space-between" align="flex-start">
      <Box flex={subtitle ? "1 1 14rem" : "auto"} miw={0}>
        <Group gap="sm" mih={44}>
          <Title miw={0}>{title}</Title>
          {status}
        </Group>
        {subtitle && (
          <Text c="dimmed" mt={-4}>
            {subtitle}
          </Text>
        )}
      </Box>
      <Group gap="sm">{children}</Group>
    </Group>
  );
}
