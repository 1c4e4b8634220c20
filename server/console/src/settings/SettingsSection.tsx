import { Card, SimpleGrid } from "@mantine/core";
import type { ReactNode } from "react";

import { Section } from "../ui/Section";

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
    <Section title={title} detail={detail}>
      <Card p="lg">
        <SimpleGrid cols={{ base: 1, sm: columnCount }}>{children}</SimpleGrid>
      </Card>
    </Section>
  );
}
