import type { ReactNode } from "react";

import { parseTime } from "./dateParsing";
import { type ParsedFieldProps, ParsedInput } from "./ParsedInput";

/** `value` is `HH:mm`. A native time input would show a 12-hour clock in most locales. */
export function TimeInput(props: ParsedFieldProps): ReactNode {
  return (
    <ParsedInput
      {...props}
      placeholder="hh:mm"
      parseText={parseTime}
      parseErrorMessage="Enter a time like 16:30."
      onFocus={(event) => {
        event.currentTarget.select();
        props.onFocus?.(event);
      }}
    />
  );
}
