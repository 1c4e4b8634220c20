import { Button, Skeleton } from "@mantine/core";
import { WarningCircleIcon } from "@phosphor-icons/react";
import { type ReactNode, useCallback, useEffect } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { EmptyState } from "../ui/EmptyState";
import { PairingProgress } from "./PairingProgress";

interface PairingCodeRequestProps {
  workerId: string;
  phones: Schemas["Phone"][];
  onDone: () => void;
}

/** Requests a code for `workerId` when it mounts, and shows the result. */
export function PairingCodeRequest({
  workerId,
  phones,
  onDone,
}: PairingCodeRequestProps): ReactNode {
  const { mutate, data: code, error } = api.useMutation("post", "/api/pairing-codes");
  const requestCode = useCallback(() => mutate({ body: { workerId } }), [mutate, workerId]);
  useEffect(requestCode, [requestCode]);

  if (error) {
    return (
      <EmptyState
        icon={WarningCircleIcon}
        tone="danger"
        title="Couldn’t make a code"
        message={error.message}
      >
        <Button onClick={requestCode}>Try again</Button>
      </EmptyState>
    );
  }
  if (!code) {
    return <Skeleton h={500} radius="md" />;
  }
  return (
    <PairingProgress
      key={code.phoneId}
      code={code}
      pairedPhone={phones.find((phone) => phone.id === code.phoneId)}
      onRenew={requestCode}
      onDone={onDone}
    />
  );
}
