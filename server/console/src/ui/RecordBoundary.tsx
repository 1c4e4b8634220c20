import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { NotFoundPage } from "./NotFoundPage";
import { QueryBoundary } from "./QueryBoundary";

interface RecordBoundaryProps<TData> {
  query: UseQueryResult<TData, { code: string; message: string }>;
  children: (data: TData) => ReactNode;
}

/** A `QueryBoundary` for the record whose id is in the URL. An unknown or malformed id is not found. */
export function RecordBoundary<TData>({ query, children }: RecordBoundaryProps<TData>): ReactNode {
  if (query.error?.code === "notFound" || query.error?.code === "invalidInput") {
    return <NotFoundPage />;
  }
  return <QueryBoundary query={query}>{children}</QueryBoundary>;
}
