import { Card, Center, Group, Stack, Text, ThemeIcon } from "@mantine/core";
import { BarcodeIcon, ClockIcon, HardDrivesIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { Brand } from "../ui/Brand";
import classes from "./SessionLayout.module.css";

const PRODUCT_POINTS = [
  { icon: ClockIcon, text: "Hours go from the job to payroll" },
  { icon: BarcodeIcon, text: "Scanned parts go onto the invoice" },
  { icon: HardDrivesIcon, text: "Your records stay on this computer" },
];

interface SessionLayoutProps {
  /** A CSS length. */
  width?: string;
  children: ReactNode;
}

/** The frame of every screen that has no sidebar. */
export function SessionLayout({ width = "28rem", children }: SessionLayoutProps): ReactNode {
  return (
    <div className={classes.layout}>
      <header className={classes.banner}>
        <Brand />
        <Stack visibleFrom="md">
          <Text fz={{ base: "2rem", lg: "2.5rem" }} fw={800} lh={1.1} mb="md">
            Hours, parts, dockets and kilometres,
            <Text span inherit display="block" c="var(--color-accent)">
              sorted on site.
            </Text>
          </Text>
          {PRODUCT_POINTS.map(({ icon: PointIcon, text }) => (
            <Group key={text} gap="sm" wrap="nowrap">
              <ThemeIcon variant="inverse" size={44}>
                <PointIcon size={22} />
              </ThemeIcon>
              <Text size="lg" lh={1.3} c="var(--color-on-inverse-muted)">
                {text}
              </Text>
            </Group>
          ))}
        </Stack>
      </header>
      <Center component="main" p="md">
        <Card radius="xl" p="xl" w="100%" maw={width}>
          <Stack>{children}</Stack>
        </Card>
      </Center>
    </div>
  );
}
