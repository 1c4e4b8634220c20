import { Box, Card, Center, Group, Text } from "@mantine/core";
import type { Icon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { Caption } from "./Caption";
import { getToneProps, type Tone } from "./colors";
import { PersonAvatar } from "./PersonAvatar";
import classes from "./RowGroup.module.css";

interface RowGroupProps {
  /** The list's accessible name. */
  label: string;
  children: ReactNode;
}

interface RowProps {
  icon?: Icon;
  iconTone?: Tone;
  /** Shows initials in place of an icon. */
  personName?: string;
  title: ReactNode;
  subtitle?: ReactNode;
  /** Trailing values, chips and actions. */
  children?: ReactNode;
}

/** A card of `Row` elements. */
export function RowGroup({ label, children }: RowGroupProps): ReactNode {
  return (
    <Card component="ul" aria-label={label} p={0} m={0}>
      {children}
    </Card>
  );
}

export function Row({
  icon: RowIcon,
  iconTone,
  personName,
  title,
  subtitle,
  children,
}: RowProps): ReactNode {
  return (
    <li className={classes.row}>
      {RowIcon && (
        <Center className={classes.icon} {...(iconTone && getToneProps(iconTone))}>
          <RowIcon size={22} />
        </Center>
      )}
      {personName && <PersonAvatar name={personName} />}
      <Box flex="1 1 8rem" miw={0}>
        <Text fw={600}>{title}</Text>
        {subtitle && <Caption>{subtitle}</Caption>}
      </Box>
      {children && (
        <Group gap={8} ml="auto" justify="flex-end">
          {children}
        </Group>
      )}
    </li>
  );
}
