import { Card, NativeSelect, Stack, Text, Title } from "@mantine/core";
import type { ReactNode } from "react";
import { useLocation, useSearchParams } from "react-router";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { QueryBoundary } from "../ui/QueryBoundary";
import { NoWorkersState } from "../workers/NoWorkersState";
import { PairingCodeRequest } from "./PairingCodeRequest";

/** Keeps the selected worker in the URL's `workerId` parameter, so that a link can choose them. */
export function PairingCard({ phones }: { phones: Schemas["Phone"][] }): ReactNode {
  const workersQuery = api.useQuery("get", "/api/workers");
  const [searchParams, setSearchParams] = useSearchParams();
  // Each navigation requests a new code, including one to the worker who is already selected.
  const { key: navigationKey } = useLocation();

  function selectWorker(workerId: string | null): void {
    // Without flushSync, the select would show the previous worker until the deferred render.
    setSearchParams(workerId === null ? {} : { workerId }, { replace: true, flushSync: true });
  }

  function renderWorkerSelect(workers: Schemas["Worker"][]): ReactNode {
    const currentWorkers = workers.filter((worker) => !worker.isArchived);
    if (currentWorkers.length === 0) {
      return <NoWorkersState message="Each phone belongs to one worker." />;
    }
    const selectedWorker = currentWorkers.find(({ id }) => id === searchParams.get("workerId"));
    return (
      <>
        <NativeSelect
          label="Worker"
          value={selectedWorker?.id ?? ""}
          onChange={(event) => selectWorker(event.currentTarget.value)}
        >
          <option value="" disabled>
            Choose a worker
          </option>
          {currentWorkers.map(({ id, displayName }) => (
            <option key={id} value={id}>
              {displayName}
            </option>
          ))}
        </NativeSelect>
        {selectedWorker ? (
          <PairingCodeRequest
            key={navigationKey}
            workerId={selectedWorker.id}
            phones={phones}
            onDone={() => selectWorker(null)}
          />
        ) : (
          <Text c="dimmed">Choose whose phone it is to get a code for them to scan.</Text>
        )}
      </>
    );
  }

  return (
    <Card p={24}>
      <Stack gap="sm">
        <Title order={2}>Pair a phone</Title>
        <QueryBoundary query={workersQuery}>{renderWorkerSelect}</QueryBoundary>
      </Stack>
    </Card>
  );
}
