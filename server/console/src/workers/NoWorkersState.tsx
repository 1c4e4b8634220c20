import { Button } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { UsersIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { EmptyState } from "../ui/EmptyState";
import { WorkerFormModal } from "./WorkerFormModal";

/** The empty state of a page that needs at least one worker. */
export function NoWorkersState({ message }: { message: string }): ReactNode {
  const [isAdding, addModal] = useDisclosure();
  return (
    <EmptyState icon={UsersIcon} title="Add your first worker" message={message}>
      <Button onClick={addModal.open}>Add a worker</Button>
      {isAdding && <WorkerFormModal onClose={addModal.close} />}
    </EmptyState>
  );
}
