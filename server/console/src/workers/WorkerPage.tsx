import { Button, SimpleGrid } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";
import { useParams } from "react-router";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { useLastSyncText } from "../phones/useLastSyncText";
import { NotFoundPage } from "../ui/NotFoundPage";
import { PageHeader } from "../ui/PageHeader";
import { QueryBoundary } from "../ui/QueryBoundary";
import { BankAccountCard } from "./BankAccountCard";
import { BankAccountChangeNotice } from "./BankAccountChangeNotice";
import { ContactDetailsCard } from "./ContactDetailsCard";
import { describeWorker } from "./describeWorker";
import { SuperFundCard } from "./SuperFundCard";
import { TaxCard } from "./TaxCard";
import { WorkerFormModal } from "./WorkerFormModal";
import { WorkerHistory } from "./WorkerHistory";

function WorkerContent({ worker }: { worker: Schemas["Worker"] }): ReactNode {
  const [isEditing, editModal] = useDisclosure();
  const subtitle = joinDetails(describeWorker(worker), useLastSyncText(worker.id));
  const detailsQuery = api.useQuery("get", "/api/workers/{id}/details", {
    params: { path: { id: worker.id } },
  });
  return (
    <>
      <PageHeader parentPath="/workers" title={worker.displayName} subtitle={subtitle}>
        <Button variant="default" onClick={editModal.open}>
          Edit name and rate
        </Button>
      </PageHeader>
      <QueryBoundary query={detailsQuery}>
        {({ contactDetails, bankAccount, taxDetails, superFund }) => (
          <>
            {bankAccount?.unacknowledgedChangeId && (
              <BankAccountChangeNotice
                workerName={worker.displayName}
                changeId={bankAccount.unacknowledgedChangeId}
              />
            )}
            <SimpleGrid cols={{ base: 1, md: 2 }}>
              <ContactDetailsCard workerId={worker.id} record={contactDetails} />
              <BankAccountCard workerId={worker.id} record={bankAccount} />
              <TaxCard workerId={worker.id} record={taxDetails} />
              <SuperFundCard workerId={worker.id} record={superFund} />
            </SimpleGrid>
            <WorkerHistory worker={worker} />
          </>
        )}
      </QueryBoundary>
      {isEditing && <WorkerFormModal worker={worker} onClose={editModal.close} />}
    </>
  );
}

export function WorkerPage(): ReactNode {
  const { id } = useParams();
  const workersQuery = api.useQuery("get", "/api/workers");
  return (
    <QueryBoundary query={workersQuery}>
      {(workers) => {
        const worker = workers.find((candidate) => candidate.id === id);
        return worker ? <WorkerContent key={worker.id} worker={worker} /> : <NotFoundPage />;
      }}
    </QueryBoundary>
  );
}
