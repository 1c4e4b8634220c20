import { Button, Modal, Text } from "@mantine/core";
import { useWindowEvent } from "@mantine/hooks";
import type { ReactNode } from "react";
import { useBlocker } from "react-router";

import { DialogFooter } from "./DialogFooter";

/** Asks before a navigation or a closed tab discards what was typed on the page. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: () => boolean }): ReactNode {
  const blocker = useBlocker(hasChanges);
  useWindowEvent("beforeunload", (event) => {
    if (hasChanges()) {
      event.preventDefault();
    }
  });
  if (blocker.state !== "blocked") {
    return null;
  }
  return (
    <Modal opened title="Discard your changes?" onClose={blocker.reset}>
      <Text mb="lg">They haven’t been saved.</Text>
      <DialogFooter>
        <Button variant="default" onClick={blocker.proceed}>
          Discard
        </Button>
        <Button data-autofocus onClick={blocker.reset}>
          Keep editing
        </Button>
      </DialogFooter>
    </Modal>
  );
}
