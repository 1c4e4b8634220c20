import { Group } from "@mantine/core";
import type { ReactNode } from "react";

import classes from "./DialogFooter.module.css";

/** A modal's actions, with the primary action last. They stay visible while the modal scrolls. */
export function DialogFooter({ children }: { children: ReactNode }): ReactNode {
  return (
    <Group justify="flex-end" gap="sm" mt={8} className={classes.footer}>
      {children}
    </Group>
  );
}
