import { useState } from "react";

import type { PageInfo } from "../ui/PageFooter";

const PAGE_SIZE = 20;

interface PagedItems<TItem> {
  pageItems: TItem[];
  pageInfo: PageInfo;
  setPage: (page: number) => void;
}

/** Pages a list that is already loaded. */
export function usePagedItems<TItem>(items: TItem[]): PagedItems<TItem> {
  const [requestedPage, setPage] = useState(1);
  const pageCount = Math.max(1, Math.ceil(items.length / PAGE_SIZE));
  const page = Math.min(requestedPage, pageCount);
  return {
    pageItems: items.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
    pageInfo: { totalCount: items.length, page, pageCount },
    setPage,
  };
}
