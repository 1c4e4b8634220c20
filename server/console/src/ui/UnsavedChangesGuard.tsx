import { Button, Group, Modal } from "@mantine/core";
import { useWindowEvent } from "@mantine/hooks";
import type { ReactNode } from "react";
import { useBlocker } from "react-router";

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
      They haven’t been saved.
      <Group justify="flex-end" gap="sm" mt="lg">
        <Button variant="default" onClick={blocker.proceed}>
          Discard
        </Button>
        <Button data-autofocus onClick={blocker.reset}>
          Keep editing
        </Button>
      </Group>
    </Modal>
  );
}
