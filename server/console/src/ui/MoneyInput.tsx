import { TextInput, type TextInputProps } from "@mantine/core";
import { formatCents, parseDollars } from "@utebook/domain/money";
import { type ReactNode, useState } from "react";

interface MoneyInputProps extends Omit<TextInputProps, "value" | "defaultValue" | "onChange"> {
  /** Integer cents, or null while the field is empty. */
  value?: number | null;
  onChange: (cents: number | null) => void;
}

function stripFormatting(text: string): string {
  return text.replace(/[$,\s]/g, "");
}

export function MoneyInput({
  value = null,
  onChange,
  onBlur,
  ...inputProps
}: MoneyInputProps): ReactNode {
  const [draftText, setDraftText] = useState<string | null>(null);
  const formattedText = value === null ? "" : stripFormatting(formatCents(value));

  function handleTextChange(text: string): void {
    const cents = parseDollars(text);
    if (cents !== null || text === "" || text === ".") {
      setDraftText(text);
      onChange(cents);
    }
  }

  return (
    <TextInput
      {...inputProps}
      inputMode="decimal"
      leftSection="$"
      leftSectionWidth={28}
      value={draftText ?? formattedText}
      onChange={(event) => handleTextChange(stripFormatting(event.currentTarget.value))}
      onBlur={(event) => {
        setDraftText(null);
        onBlur?.(event);
      }}
    />
  );
}
