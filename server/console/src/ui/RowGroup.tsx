import { Box, Card, Center, Group, Text } from "@mantine/core";
import type { Icon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import classes from "./RowGroup.module.css";

interface RowProps {
  icon?: Icon;
  title: ReactNode;
  subtitle?: ReactNode;
  /** Trailing values, chips and actions. */
  children?: ReactNode;
}

/** A card of `Row` elements. `label` is the list's accessible name. */
export function RowGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Card component="ul" aria-label={label} p={0} m={0}>
      {children}
    </Card>
  );
}

export function Row({ icon: RowIcon, title, subtitle, children }: RowProps): ReactNode {
  return (
    <li className={classes.row}>
      {RowIcon && (
        <Center className={classes.icon}>
          <RowIcon size={22} />
        </Center>
      )}
      <Box flex="1 1 8rem" miw={0}>
        <Text fw={600}>{title}</Text>
        {subtitle && (
          <Text size="sm" c="dimmed">
            {subtitle}
          </Text>
        )}
      </Box>
      <Group gap={8}>{children}</Group>
    </li>
  );
}
