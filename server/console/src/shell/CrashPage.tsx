import { Button } from "@mantine/core";
import { WarningCircleIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { EmptyState } from "../ui/EmptyState";

export function CrashPage(): ReactNode {
  return (
    <EmptyState
      icon={WarningCircleIcon}
      tone="danger"
      title="Something went wrong"
      message="Everything you saved is safe. Reload the page to carry on."
    >
      <Button onClick={() => window.location.reload()}>Reload</Button>
    </EmptyState>
  );
}
