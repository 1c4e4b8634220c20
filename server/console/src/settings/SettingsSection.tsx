import { Card, SimpleGrid, Stack } from "@mantine/core";
import type { ReactNode } from "react";

import { SectionLabel } from "../ui/SectionLabel";

interface SettingsSectionProps {
  title: string;
  detail?: string;
  columnCount?: number;
  children: ReactNode;
}

export function SettingsSection({
  title,
  detail,
  columnCount = 2,
  children,
}: SettingsSectionProps): ReactNode {
  return (
    <Stack component="section" gap={8}>
      <SectionLabel detail={detail}>{title}</SectionLabel>
      <Card p="lg">
        <SimpleGrid cols={{ base: 1, sm: columnCount }}>{children}</SimpleGrid>
      </Card>
    </Stack>
  );
}
