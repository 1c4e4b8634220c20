import { Group, Paper, Text } from "@mantine/core";
import type { Icon } from "@phosphor-icons/react";
import type { AriaRole, ReactNode } from "react";

import { getToneProps, type Tone } from "./colors";
import classes from "./Notice.module.css";

interface NoticeProps {
  tone: Tone;
  icon: Icon;
  role?: AriaRole;
  children: ReactNode;
}

export function Notice({ tone, icon: NoticeIcon, role, children }: NoticeProps): ReactNode {
  return (
    <Paper role={role} px="sm" py={9} {...getToneProps(tone)}>
      <Group gap={8} wrap="nowrap" align="flex-start">
        <NoticeIcon weight="bold" />
        <Text size="sm" fw={600} miw={0} className={classes.text}>
          {children}
        </Text>
      </Group>
    </Paper>
  );
}
