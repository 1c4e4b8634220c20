import { Anchor, Group, Text } from "@mantine/core";
import { useTimeout } from "@mantine/hooks";
import type { ReactNode } from "react";

import { api } from "../api/client";
import { showError } from "../ui/notifications";

const REVEAL_TIMEOUT_MS = 60_000;

interface MaskedDetailProps {
  workerId: string;
  field: "tfn" | "accountNumber";
  label: string;
  maskedValue: string;
  formatValue?: (value: string) => string;
}

/** A `Detail` that fetches its whole value on request. Give it the number's id as its key. */
export function MaskedDetail({
  workerId,
  field,
  label,
  maskedValue,
  formatValue = String,
}: MaskedDetailProps): ReactNode {
  const revealNumber = api.useMutation("post", "/api/workers/{id}/details/reveal", {
    gcTime: 0,
    onError: showError,
  });
  const maskTimeout = useTimeout(revealNumber.reset, REVEAL_TIMEOUT_MS);
  const actionLabel = revealNumber.data ? "Hide" : "Reveal";

  function toggleMask(): void {
    maskTimeout.clear();
    if (revealNumber.data) {
      revealNumber.reset();
    } else {
      revealNumber.mutate({ params: { path: { id: workerId } }, body: { field } });
      maskTimeout.start();
    }
  }

  return (
    <div>
      <Text component="dt" size="sm" c="dimmed">
        {label}
      </Text>
      <Group component="dd" gap="sm" m={0}>
        <Text span fw={600} aria-live="polite">
          {revealNumber.data ? formatValue(revealNumber.data.value) : maskedValue}
        </Text>
        <Anchor
          component="button"
          size="sm"
          fw={600}
          underline="always"
          aria-label={`${actionLabel} ${label.toLowerCase()}`}
          data-print="hidden"
          onClick={toggleMask}
        >
          {actionLabel}
        </Anchor>
      </Group>
    </div>
  );
}
