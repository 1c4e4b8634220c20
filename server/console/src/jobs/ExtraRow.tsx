import { Menu } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { formatLineCalculation } from "@utebook/domain/invoice";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { confirmAction } from "../ui/confirmAction";
import { showError } from "../ui/notifications";
import { BillingRow } from "./BillingRow";
import { ExtraLineModal } from "./ExtraLineModal";
import type { LineSelection } from "./useLineSelection";

interface ExtraRowProps {
  jobId: string;
  item: Schemas["BillingItem"];
  selection: LineSelection;
}

export function ExtraRow({ jobId, item, selection }: ExtraRowProps): ReactNode {
  const { line } = item;
  const [isEditing, editModal] = useDisclosure();
  const removeLine = api.useMutation("delete", "/api/extra-lines/{id}", { onError: showError });

  function confirmRemove(): void {
    confirmAction({
      title: "Remove this line?",
      message: line.description,
      confirmLabel: "Remove",
      tone: "danger",
      onConfirm: () => removeLine.mutate({ params: { path: { id: line.sourceId } } }),
    });
  }

  return (
    <BillingRow
      item={item}
      selection={selection}
      title={line.description}
      subtitle={formatLineCalculation(line)}
      menuItems={
        <>
          <Menu.Item onClick={editModal.open}>Edit</Menu.Item>
          <Menu.Item onClick={confirmRemove}>Remove</Menu.Item>
        </>
      }
    >
      {isEditing && <ExtraLineModal jobId={jobId} line={line} onClose={editModal.close} />}
    </BillingRow>
  );
}
