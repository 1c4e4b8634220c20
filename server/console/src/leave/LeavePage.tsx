import { Button } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import type { ReactNode } from "react";

import { api } from "../api/client";
import { PageHeader } from "../ui/PageHeader";
import { QueryBoundary } from "../ui/QueryBoundary";
import { NoWorkersState } from "../workers/NoWorkersState";
import { BalancesModal } from "./BalancesModal";
import { BalanceTable } from "./BalanceTable";
import { ClosedRequests } from "./ClosedRequests";
import { UndecidedRequests } from "./UndecidedRequests";

export function LeavePage(): ReactNode {
  const workersQuery = api.useQuery("get", "/api/workers");
  const balancesQuery = api.useQuery("get", "/api/leave/balances");
  const [isSettingBalances, balancesModal] = useDisclosure();
  const currentWorkers = workersQuery.data?.filter((worker) => !worker.isArchived) ?? [];
  return (
    <>
      <PageHeader
        title="Leave"
        subtitle="Requests arrive, and your answers go back, when a phone syncs."
      >
        {currentWorkers.length > 0 && balancesQuery.data && (
          <Button variant="default" onClick={balancesModal.open}>
            Set balances
          </Button>
        )}
      </PageHeader>
      <QueryBoundary query={workersQuery}>
        {(workers) =>
          workers.length === 0 ? (
            <NoWorkersState message="Workers see their leave balances and ask for time off on their phones." />
          ) : (
            <QueryBoundary query={balancesQuery}>
              {() => (
                <>
                  <UndecidedRequests />
                  <BalanceTable workers={currentWorkers} />
                  <ClosedRequests />
                </>
              )}
            </QueryBoundary>
          )
        }
      </QueryBoundary>
      {isSettingBalances && (
        <BalancesModal workers={currentWorkers} onClose={balancesModal.close} />
      )}
    </>
  );
}
