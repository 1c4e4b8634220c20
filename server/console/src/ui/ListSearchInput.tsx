import { TextInput } from "@mantine/core";
import { MagnifyingGlassIcon } from "@phosphor-icons/react";
import { MAX_DESCRIPTION_LENGTH } from "@utebook/domain/limits";
import type { ReactNode } from "react";

import { useListParams } from "./useListParams";

/** Edits the `text` of `useListParams`. */
export function ListSearchInput({
  label,
  placeholder,
}: {
  label: string;
  placeholder: string;
}): ReactNode {
  const { text, updateFilter } = useListParams();
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={placeholder}
      flex="1 1 16rem"
      maxLength={MAX_DESCRIPTION_LENGTH}
      leftSection={<MagnifyingGlassIcon />}
      value={text}
      onChange={(event) => updateFilter({ text: event.currentTarget.value })}
    />
  );
}
