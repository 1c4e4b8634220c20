import { Text } from "@mantine/core";
import type { ReactNode } from "react";

/** A line of secondary text. */
export function Caption({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text size="sm" c="dimmed">
      {children}
    </Text>
  );
}
