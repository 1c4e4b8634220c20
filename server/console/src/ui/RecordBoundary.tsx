import type { ReactNode } from "react";

import { NotFoundPage } from "./NotFoundPage";
import { QueryBoundary, type QueryBoundaryProps } from "./QueryBoundary";

/** A `QueryBoundary` for the record whose id is in the URL. An unknown or malformed id is not found. */
export function RecordBoundary<TData>({ query, children }: QueryBoundaryProps<TData>): ReactNode {
  if (query.error?.code === "notFound" || query.error?.code === "invalidInput") {
    return <NotFoundPage />;
  }
  return <QueryBoundary query={query}>{children}</QueryBoundary>;
}
