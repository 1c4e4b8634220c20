import { Button } from "@mantine/core";
import { WarningCircleIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { EmptyState } from "../ui/EmptyState";
import { PageHeader } from "../ui/PageHeader";

export function CrashPage(): ReactNode {
  return (
    <>
      <PageHeader title="Something went wrong" />
      <EmptyState
        icon={WarningCircleIcon}
        tone="danger"
        title="This page stopped working"
        message="Everything you saved is safe. Reload the page to carry on."
      >
        <Button onClick={() => window.location.reload()}>Reload</Button>
      </EmptyState>
    </>
  );
}
