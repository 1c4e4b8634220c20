import { Button, Group, Modal, SimpleGrid, Stack, Title } from "@mantine/core";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { Caption } from "../ui/Caption";
import { DialogFooter } from "../ui/DialogFooter";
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
      <div>
        <Group gap="sm">
          <Title order={3}>{title}</Title>
          <BillStatusChip bill={bill} />
        </Group>
        <Caption>{formatBillSource(bill)}</Caption>
      </div>
      <BillDetails bill={bill} />
      <BillDocument bill={bill} height="calc(90vh - 24.5rem)" />
    </Stack>
  );
}

export function DuplicateModal({
  bill,
  duplicate,
  onDiscard,
  onClose,
}: DuplicateModalProps): ReactNode {
  return (
    <Modal opened title="Is this the same purchase?" size="70rem" onClose={onClose}>
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="lg" mb="lg">
        <ComparedBill title="This draft" bill={bill} />
        <ComparedBill title="The other bill" bill={duplicate} />
      </SimpleGrid>
      <DialogFooter>
        <Button variant="default" onClick={onClose}>
          Keep both
        </Button>
        <Button onClick={onDiscard}>Discard this draft</Button>
      </DialogFooter>
    </Modal>
  );
}
