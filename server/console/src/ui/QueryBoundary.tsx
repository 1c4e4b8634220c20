import { Button } from "@mantine/core";
import { WarningCircleIcon } from "@phosphor-icons/react";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { EmptyState } from "./EmptyState";
import { LoadingState } from "./LoadingState";
import { Notice } from "./Notice";

/** The shell reports these once for the whole page. */
const SHELL_ERROR_CODES = ["unreachable", "signedOut"];

export interface QueryBoundaryProps<TData> {
  query: UseQueryResult<TData, { code: string; message: string }>;
  children: (data: TData) => ReactNode;
}

/** Renders the loading and error states of `query`. A failed refetch keeps the last data mounted. */
export function QueryBoundary<TData>({ query, children }: QueryBoundaryProps<TData>): ReactNode {
  if (query.data !== undefined) {
    return (
      <>
        {query.error && !SHELL_ERROR_CODES.includes(query.error.code) && (
          <Notice tone="warning" icon={WarningCircleIcon} role="alert">
            This page may be out of date. {query.error.message}
          </Notice>
        )}
        {children(query.data)}
      </>
    );
  }
  // Each poll clears `error` while it is in flight, so `error` alone would flash the loading state.
  if (query.errorUpdateCount > 0) {
    return (
      <EmptyState
        icon={WarningCircleIcon}
        tone="danger"
        title="This didn’t load"
        message={query.error?.message ?? "Trying again…"}
      >
        <Button onClick={() => void query.refetch()}>Try again</Button>
      </EmptyState>
    );
  }
  return <LoadingState />;
}
