import { TextInput, type TextInputProps } from "@mantine/core";
import { type ReactNode, useState } from "react";

export interface ParsedFieldProps extends Omit<
  TextInputProps,
  "type" | "value" | "defaultValue" | "onChange" | "onKeyDown"
> {
  /** An empty string while the text is empty or cannot be parsed. */
  value?: string;
  onChange: (value: string) => void;
}

interface ParsedInputProps extends ParsedFieldProps {
  parseText: (text: string) => string | null;
  formatValue?: (value: string) => string;
  parseErrorMessage: string;
}

/**
 * Reformats its text on blur or Enter. Text that cannot be parsed stays in the field with an error,
 * and its `data-unparsed` attribute stops the surrounding `Form` from submitting.
 */
export function ParsedInput({
  value = "",
  error,
  parseText,
  formatValue = String,
  parseErrorMessage,
  onChange,
  onBlur,
  ...inputProps
}: ParsedInputProps): ReactNode {
  const [typedText, setTypedText] = useState("");
  const [isTyping, setIsTyping] = useState(false);
  const isUnparsed = value === "" && typedText.trim() !== "" && parseText(typedText) === null;
  const formattedText = value === "" ? "" : formatValue(value);

  function handleTextChange(text: string): void {
    setTypedText(text);
    setIsTyping(true);
    onChange(parseText(text) ?? "");
  }

  return (
    <TextInput
      {...inputProps}
      autoComplete="off"
      data-unparsed={isUnparsed || undefined}
      value={isTyping || isUnparsed ? typedText : formattedText}
      error={!isTyping && (isUnparsed ? parseErrorMessage : error)}
      onChange={(event) => handleTextChange(event.currentTarget.value)}
      onKeyDown={(event) => {
        if (event.key === "Enter") {
          setIsTyping(false);
        }
      }}
      onBlur={(event) => {
        setIsTyping(false);
        onBlur?.(event);
      }}
    />
  );
}
