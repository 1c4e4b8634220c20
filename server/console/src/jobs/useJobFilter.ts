import { useSearchParams } from "react-router";

import type { Schemas } from "../api/types";

export interface JobFilter {
  text: string;
  status: Schemas["Job"]["status"];
  page: number;
}

/** Keeps the filter in the URL. A change that names no page returns to the first. */
export function useJobFilter(): [JobFilter, (changes: Partial<JobFilter>) => void] {
  const [searchParams, setSearchParams] = useSearchParams();
  const requestedPage = Number(searchParams.get("page"));
  const filter: JobFilter = {
    text: searchParams.get("text") ?? "",
    status: searchParams.get("status") === "closed" ? "closed" : "open",
    page: Number.isSafeInteger(requestedPage) && requestedPage > 0 ? requestedPage : 1,
  };

  function updateFilter({
    text = filter.text,
    status = filter.status,
    page = 1,
  }: Partial<JobFilter>): void {
    // A controlled input loses keystrokes and its caret position unless it updates synchronously.
    setSearchParams({ text, status, page: String(page) }, { replace: true, flushSync: true });
  }

  return [filter, updateFilter];
}
