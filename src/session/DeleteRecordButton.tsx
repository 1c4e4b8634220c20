import type { ReactNode } from "react";

import type { BaseRecord, EntityDefinition } from "../sync/entityDefinition";
import { Button } from "../ui/Button";
import { usePrompt } from "../ui/PromptProvider";
import { useToast } from "../ui/Toast";
import { useAction } from "../ui/useAction";
import { useSession } from "./contexts";

interface DeleteRecordButtonProps<TRecord extends BaseRecord> {
  entity: EntityDefinition<TRecord>;
  recordId: string;
  /** In lower case: "shift". */
  noun: string;
  /** The body of the confirmation prompt. */
  message: string;
  onDeleted: () => void;
}

export function DeleteRecordButton<TRecord extends BaseRecord>({
  entity,
  recordId,
  noun,
  message,
  onDeleted,
}: DeleteRecordButtonProps<TRecord>): ReactNode {
  const { records } = useSession();
  const runAction = useAction();
  const showPrompt = usePrompt();
  const showToast = useToast();

  async function deleteRecord(): Promise<void> {
    if (await runAction(() => records.deleteRecord(entity, recordId))) {
      showToast({ message: `Deleted the ${noun}` });
      onDeleted();
    }
  }

  function confirmDelete(): void {
    showPrompt({
      title: `Delete this ${noun}?`,
      message,
      actions: [
        { label: `Keep ${noun}` },
        { label: "Delete", variant: "destructive", onPress: deleteRecord },
      ],
    });
  }

  return (
    <Button label={`Delete ${noun}`} variant="destructive" size="compact" onPress={confirmDelete} />
  );
}
