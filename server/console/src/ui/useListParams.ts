import { useSearchParams } from "react-router";

interface ListParams {
  text: string;
  page: number;
  searchParams: URLSearchParams;
  /** A change that names no page returns to the first. */
  updateParams: (changes: Record<string, string>) => void;
}

/** Keeps a list's search text, page and filters in the URL. */
export function useListParams(): ListParams {
  const [searchParams, setSearchParams] = useSearchParams();
  const requestedPage = Number(searchParams.get("page"));
  return {
    text: searchParams.get("text") ?? "",
    page: Number.isSafeInteger(requestedPage) && requestedPage > 0 ? requestedPage : 1,
    searchParams,
    // A controlled input loses keystrokes and its caret position unless it updates synchronously.
    updateParams: (changes) =>
      setSearchParams(
        { ...Object.fromEntries(searchParams), page: "1", ...changes },
        { replace: true, flushSync: true },
      ),
  };
}
