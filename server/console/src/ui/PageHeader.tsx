import { ActionIcon, Box, Group, Text, Title } from "@mantine/core";
import { useDocumentTitle } from "@mantine/hooks";
import { CaretLeftIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";
import { Link } from "react-router";

const MAX_FULL_SIZE_TITLE_LENGTH = 32;

interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** The destination of the Back button, on a page that the sidebar does not list. */
  parentPath?: string;
  /** A chip or a control beside the title. */
  status?: ReactNode;
  /** The page's actions, with the primary action last. */
  children?: ReactNode;
}

export function PageHeader({
  title,
  subtitle,
  parentPath,
  status,
  children,
}: PageHeaderProps): ReactNode {
  useDocumentTitle(`${title} · Utebook Office`);
  return (
    <Group component="header" gap="sm" align="flex-start">
      {parentPath && (
        <ActionIcon
          component={Link}
          to={parentPath}
          variant="default"
          size="xl"
          radius="xl"
          aria-label="Back"
          data-print="hidden"
        >
          <CaretLeftIcon weight="bold" />
        </ActionIcon>
      )}
      <Box flex={subtitle ? "1 1 19rem" : "auto"} miw={0}>
        <Group gap="0.25rem 0.75rem" mih={44}>
          <Title miw={0} py={2} fz={title.length > MAX_FULL_SIZE_TITLE_LENGTH ? "xl" : undefined}>
            {title}
          </Title>
          {status}
        </Group>
        {subtitle && (
          <Text c="dimmed" mt={2}>
            {subtitle}
          </Text>
        )}
      </Box>
      {children && <Group gap="sm">{children}</Group>}
    </Group>
  );
}
