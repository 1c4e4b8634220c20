import { Text } from "@mantine/core";
import type { ReactNode } from "react";

/** A labelled value inside a `dl` element. */
export function Detail({ label, value }: { label: string; value?: string }): ReactNode {
  return (
    <div>
      <Text component="dt" size="sm" c="dimmed">
        {label}
      </Text>
      {value ? (
        <Text component="dd" fw={600}>
          {value}
        </Text>
      ) : (
        <Text component="dd" c="dimmed">
          Not set
        </Text>
      )}
    </div>
  );
}
