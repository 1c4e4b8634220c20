import { TextInput, type TextInputProps } from "@mantine/core";
import type { ReactNode } from "react";

export function ReasonInput(inputProps: TextInputProps): ReactNode {
  return <TextInput label="Reason" description="Kept in the shift’s history." {...inputProps} />;
}
