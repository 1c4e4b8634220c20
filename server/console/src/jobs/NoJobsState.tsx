import { Button, type ButtonVariant } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { WrenchIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { EmptyState } from "../ui/EmptyState";
import { JobFormModal } from "./JobFormModal";

export function NoJobsState({ buttonVariant }: { buttonVariant?: ButtonVariant }): ReactNode {
  const [isAdding, addModal] = useDisclosure();
  return (
    <EmptyState
      icon={WrenchIcon}
      title="Add your first job"
      message="Travel and Workshop are ready to use. Add a customer’s job so that workers can clock on to it."
    >
      <Button variant={buttonVariant} onClick={addModal.open}>
        Add a job
      </Button>
      {isAdding && <JobFormModal onClose={addModal.close} />}
    </EmptyState>
  );
}
