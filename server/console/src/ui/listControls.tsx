import { Group, Pagination, Text, TextInput } from "@mantine/core";
import { MagnifyingGlassIcon } from "@phosphor-icons/react";
import { MAX_DESCRIPTION_LENGTH } from "@utebook/domain/limits";
import type { ReactNode } from "react";
import { useSearchParams } from "react-router";

import { formatCount } from "./formats";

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

export function ListSearchInput({
  label,
  placeholder,
}: {
  label: string;
  placeholder: string;
}): ReactNode {
  const { text, updateParams } = useListParams();
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={placeholder}
      flex="1 1 16rem"
      maxLength={MAX_DESCRIPTION_LENGTH}
      leftSection={<MagnifyingGlassIcon />}
      value={text}
      onChange={(event) => updateParams({ text: event.currentTarget.value })}
    />
  );
}

interface ListFooterProps {
  noun: string;
  totalCount: number;
  page: number;
  pageCount: number;
}

export function ListFooter({ noun, totalCount, page, pageCount }: ListFooterProps): ReactNode {
  const { updateParams } = useListParams();
  return (
    <Group justify="space-between" px={4}>
      <Text role="status" size="sm" c="dimmed">
        {formatCount(totalCount, noun)}
      </Text>
      <Pagination
        total={pageCount}
        value={page}
        onChange={(nextPage) => updateParams({ page: String(nextPage) })}
      />
    </Group>
  );
}
