import { formatKm } from "@utebook/domain/odometer";
import type { ReactNode } from "react";

import { type OdometerReading, readingEntity } from "../entities/vehicles";
import { useSession } from "../session/contexts";
import { Button } from "../ui/Button";
import { usePrompt } from "../ui/PromptProvider";
import { useAction } from "../ui/useAction";

interface DeleteReadingButtonProps {
  reading: OdometerReading;
  onDone: () => void;
}

export function DeleteReadingButton({ reading, onDone }: DeleteReadingButtonProps): ReactNode {
  const { records } = useSession();
  const runAction = useAction();
  const showPrompt = usePrompt();

  async function deleteReading(): Promise<void> {
    if (await runAction(() => records.deleteRecord(readingEntity, reading.id))) {
      onDone();
    }
  }

  function confirmDelete(): void {
    showPrompt({
      title: "Delete this reading?",
      message: `${formatKm(reading.km)} comes out of the log book.`,
      actions: [
        { label: "Keep reading" },
        { label: "Delete", variant: "destructive", onPress: deleteReading },
      ],
    });
  }

  return (
    <Button label="Delete reading" variant="destructive" size="compact" onPress={confirmDelete} />
  );
}
