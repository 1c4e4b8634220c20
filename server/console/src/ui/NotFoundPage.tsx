import { Button } from "@mantine/core";
import { SignpostIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";
import { Link } from "react-router";

import { EmptyState } from "./EmptyState";
import { PageHeader } from "./PageHeader";

export function NotFoundPage(): ReactNode {
  return (
    <>
      <PageHeader title="Page not found" />
      <EmptyState
        icon={SignpostIcon}
        title="There’s nothing at this address"
        message="The link may be old or mistyped."
      >
        <Button component={Link} to="/">
          Go to Today
        </Button>
      </EmptyState>
    </>
  );
}
