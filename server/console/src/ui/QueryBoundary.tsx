import { Button, Center, Loader } from "@mantine/core";
import { WarningCircleIcon } from "@phosphor-icons/react";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { EmptyState } from "./EmptyState";
import { Notice } from "./Notice";

interface QueryBoundaryProps<TData> {
  query: UseQueryResult<TData, { message: string }>;
  children: (data: TData) => ReactNode;
}

/** Renders the loading and error states of `query`. A failed refetch keeps the last data mounted. */
export function QueryBoundary<TData>({ query, children }: QueryBoundaryProps<TData>): ReactNode {
  if (query.data !== undefined) {
    return (
      <>
        {query.error && (
          <Notice tone="warning" icon={WarningCircleIcon} role="alert">
            This page may be out of date. {query.error.message}
          </Notice>
        )}
        {children(query.data)}
      </>
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={WarningCircleIcon}
        tone="danger"
        title="This didn’t load"
        message={query.error.message}
      >
        <Button onClick={() => void query.refetch()}>Try again</Button>
      </EmptyState>
    );
  }
  return (
    <Center role="status" aria-label="Loading" py={96}>
      <Loader />
    </Center>
  );
}
