import type { ReactNode } from "react";

import { CalendarButton } from "./CalendarButton";
import { parseDate } from "./dateParsing";
import { formatDateWithYear } from "./formats";
import { type ParsedFieldProps, ParsedInput } from "./ParsedInput";

/** `value` is a local date. A native date input would order its fields by the browser's locale. */
export function DateInput(props: ParsedFieldProps): ReactNode {
  const { value, disabled, onChange } = props;
  return (
    <ParsedInput
      {...props}
      placeholder="dd/mm/yyyy"
      parseText={parseDate}
      formatValue={formatDateWithYear}
      parseErrorMessage="Enter a date like 25/3/27."
      rightSection={!disabled && <CalendarButton date={value || null} onSelect={onChange} />}
    />
  );
}
