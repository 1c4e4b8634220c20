import type { PaginationProps } from "@mantine/core";
import { useState } from "react";

const PAGE_SIZE = 20;

/** Pages a list that is already loaded. */
export function usePagedItems<TItem>(items: TItem[]): {
  pageItems: TItem[];
  paginationProps: PaginationProps;
} {
  const [requestedPage, onChange] = useState(1);
  const total = Math.max(1, Math.ceil(items.length / PAGE_SIZE));
  const value = Math.min(requestedPage, total);
  return {
    pageItems: items.slice((value - 1) * PAGE_SIZE, value * PAGE_SIZE),
    paginationProps: { total, value, onChange },
  };
}
