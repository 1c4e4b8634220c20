import { Box, Card, Divider, Group, Text } from "@mantine/core";
import { formatLineQuantity, getInvoiceTotals, type InvoiceLine } from "@utebook/domain/invoice";
import { formatCents } from "@utebook/domain/money";
import { formatCount } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import { Caption } from "../ui/Caption";

// A dialog is at most 90dvh high, and the rest of this one, with a notice, takes 35rem.
const MAX_LIST_HEIGHT = "max(9rem, 90dvh - 35rem)";

export function ReviewedLines({ lines }: { lines: InvoiceLine[] }): ReactNode {
  return (
    <Card p={0}>
      <Group justify="space-between" px="md" py="sm">
        <Text c="dimmed">{formatCount(lines.length, "line")}, with GST</Text>
        <Text size="lg" fw={800}>
          {formatCents(getInvoiceTotals(lines).totalCents)}
        </Text>
      </Group>
      <Divider color="var(--color-border)" />
      <Box
        component="ul"
        aria-label="Lines"
        tabIndex={0}
        mah={MAX_LIST_HEIGHT}
        m={0}
        px="md"
        py={8}
        style={{ overflowY: "auto" }}
      >
        {lines.map((line) => (
          <Group
            key={line.sourceId}
            component="li"
            gap="sm"
            py={3}
            wrap="nowrap"
            align="flex-start"
          >
            <Text size="sm" flex={1} miw={0}>
              {line.description}
            </Text>
            <Caption>{formatLineQuantity(line)}</Caption>
            <Text size="sm" miw={72} ta="right">
              {formatCents(line.amountCents)}
            </Text>
          </Group>
        ))}
      </Box>
    </Card>
  );
}
