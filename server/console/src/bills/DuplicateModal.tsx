import { Button, Group, Modal, SimpleGrid, Stack, Text, Title } from "@mantine/core";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { useFocusRestore } from "../ui/useFocusRestore";
import { BillDetails } from "./BillDetails";
import { BillDocument } from "./BillDocument";
import { formatBillSource } from "./billLabels";
import { BillStatusChip } from "./BillStatusChip";

interface DuplicateModalProps {
  bill: Schemas["Bill"];
  duplicate: Schemas["Bill"];
  onDiscard: () => void;
  onClose: () => void;
}

function ComparedBill({ title, bill }: { title: string; bill: Schemas["Bill"] }): ReactNode {
  return (
    <Stack component="section" aria-label={title} gap="sm">
      <Group gap="sm">
        <Title order={3}>{title}</Title>
        <BillStatusChip bill={bill} />
        <Text size="sm" c="dimmed">
          {formatBillSource(bill)}
        </Text>
      </Group>
      <BillDocument bill={bill} height="calc(90vh - 24rem)" />
      <BillDetails bill={bill} />
    </Stack>
  );
}

export function DuplicateModal({
  bill,
  duplicate,
  onDiscard,
  onClose,
}: DuplicateModalProps): ReactNode {
  useFocusRestore();
  return (
    <Modal opened title="Is this the same purchase?" size="70rem" onClose={onClose}>
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="lg">
        <ComparedBill title="This draft" bill={bill} />
        <ComparedBill title="The other bill" bill={duplicate} />
      </SimpleGrid>
      <Group justify="flex-end" gap="sm" mt="lg">
        <Button variant="default" onClick={onClose}>
          Keep both
        </Button>
        <Button onClick={onDiscard}>Discard this draft</Button>
      </Group>
    </Modal>
  );
}
