import { Button, Card, NativeSelect, Skeleton, Stack, Text, Title } from "@mantine/core";
import { WarningCircleIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { EmptyState } from "../ui/EmptyState";
import { QueryBoundary } from "../ui/QueryBoundary";
import { NoWorkersState } from "../workers/NoWorkersState";
import { PairingProgress } from "./PairingProgress";

export function PairingCard({ phones }: { phones: Schemas["Phone"][] }): ReactNode {
  const workersQuery = api.useQuery("get", "/api/workers");
  const issueCode = api.useMutation("post", "/api/pairing-codes");
  const selectedWorkerId = issueCode.variables?.body.workerId ?? "";
  const code = issueCode.data;

  function requestCode(workerId: string): void {
    issueCode.mutate({ body: { workerId } });
  }

  function renderWorkerSelect(workers: Schemas["Worker"][]): ReactNode {
    const currentWorkers = workers.filter((worker) => !worker.isArchived);
    if (currentWorkers.length === 0) {
      return <NoWorkersState message="Each phone belongs to one worker." />;
    }
    return (
      <>
        <NativeSelect
          label="Worker"
          value={selectedWorkerId}
          onChange={(event) => requestCode(event.currentTarget.value)}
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
        {issueCode.isIdle && (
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
        {issueCode.isPending && <Skeleton h={500} radius="md" />}
        {issueCode.error && (
          <EmptyState
            icon={WarningCircleIcon}
            tone="danger"
            title="Couldn’t make a code"
            message={issueCode.error.message}
          >
            <Button onClick={() => requestCode(selectedWorkerId)}>Try again</Button>
          </EmptyState>
        )}
        {code && (
          <PairingProgress
            key={code.phoneId}
            code={code}
            pairedPhone={phones.find((phone) => phone.id === code.phoneId)}
            onRenew={() => requestCode(selectedWorkerId)}
            onDone={issueCode.reset}
          />
        )}
      </Stack>
    </Card>
  );
}
