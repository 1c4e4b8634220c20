import { Button } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { PlusIcon, UsersIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { EmptyState } from "../ui/EmptyState";
import { PageHeader } from "../ui/PageHeader";
import { QueryBoundary } from "../ui/QueryBoundary";
import { RowSection } from "../ui/RowSection";
import { UnpairedWorkersNotice } from "./UnpairedWorkersNotice";
import { WorkerFormModal } from "./WorkerFormModal";
import { WorkerRow } from "./WorkerRow";

function WorkerSection({
  label,
  workers,
}: {
  label: string;
  workers: Schemas["Worker"][];
}): ReactNode {
  return (
    <RowSection label={label}>
      {workers.map((worker) => (
        <WorkerRow key={worker.id} worker={worker} />
      ))}
    </RowSection>
  );
}

export function WorkersPage(): ReactNode {
  const workersQuery = api.useQuery("get", "/api/workers");
  const [isAdding, addModal] = useDisclosure();
  return (
    <>
      <PageHeader title="Workers">
        <Button leftSection={<PlusIcon weight="bold" />} onClick={addModal.open}>
          Add a worker
        </Button>
      </PageHeader>
      <QueryBoundary query={workersQuery}>
        {(workers) =>
          workers.length === 0 ? (
            <EmptyState
              icon={UsersIcon}
              title="No workers yet"
              message="Add everyone who logs hours, including yourself if you’re on the tools."
            >
              <Button variant="default" onClick={addModal.open}>
                Add your first worker
              </Button>
            </EmptyState>
          ) : (
            <>
              <UnpairedWorkersNotice />
              <WorkerSection
                label="Current workers"
                workers={workers.filter((worker) => !worker.isArchived)}
              />
              <WorkerSection
                label="Archived workers"
                workers={workers.filter((worker) => worker.isArchived)}
              />
            </>
          )
        }
      </QueryBoundary>
      {isAdding && <WorkerFormModal onClose={addModal.close} />}
    </>
  );
}
