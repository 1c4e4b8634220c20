import { useSearchParams } from "react-router";

interface ListParams {
  text: string;
  /** Unvalidated: each list has its own statuses and its own default. */
  status: string | null;
  page: number;
  /** Also returns to the first page. */
  updateFilter: (changes: { text?: string; status?: string }) => void;
  setPage: (page: number) => void;
}

/** Keeps a list's search text, status filter and page in the URL. */
export function useListParams(): ListParams {
  const [searchParams, setSearchParams] = useSearchParams();
  const requestedPage = Number(searchParams.get("page"));

  function updateParams(changes: Record<string, string>): void {
    // A controlled input loses keystrokes and its caret position unless it updates synchronously.
    setSearchParams(
      { ...Object.fromEntries(searchParams), ...changes },
      { replace: true, flushSync: true },
    );
  }

  return {
    text: searchParams.get("text") ?? "",
    status: searchParams.get("status"),
    page: Number.isSafeInteger(requestedPage) && requestedPage > 0 ? requestedPage : 1,
    updateFilter: (changes) => updateParams({ ...changes, page: "1" }),
    setPage: (page) => updateParams({ page: String(page) }),
  };
}
