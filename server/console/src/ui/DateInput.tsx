import { ActionIcon, Popover } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { CalendarBlankIcon } from "@phosphor-icons/react";
import type { LocalDate } from "@utebook/domain/localDate";
import { type FocusEvent, type ReactNode, useRef } from "react";

import { Calendar } from "./Calendar";
import { parseDate } from "./dateParsing";
import { formatDateWithYear } from "./formats";
import { type ParsedFieldProps, ParsedInput } from "./ParsedInput";

/** A Mantine modal closes on Escape unless the focused element itself has this attribute. */
function stopEscapePropagation({ target }: FocusEvent): void {
  target.setAttribute("data-mantine-stop-propagation", "true");
}

function renderPopoverTarget(input: ReactNode): ReactNode {
  return (
    <Popover.Target>
      <div>{input}</div>
    </Popover.Target>
  );
}

/** `value` is a local date. A native date input would order its fields by the browser's locale. */
export function DateInput(props: ParsedFieldProps): ReactNode {
  const { value, disabled, onChange } = props;
  const [isOpen, popover] = useDisclosure();
  const buttonRef = useRef<HTMLButtonElement>(null);

  function selectDate(date: LocalDate): void {
    onChange(date);
    popover.close();
    // The popover's `returnFocus` would also take focus from a field that a click selects.
    buttonRef.current?.focus();
  }

  const calendarButton = (
    <ActionIcon
      ref={buttonRef}
      variant="subtle"
      size={36}
      aria-label="Calendar"
      aria-haspopup="dialog"
      aria-expanded={isOpen}
      onClick={popover.toggle}
    >
      <CalendarBlankIcon />
    </ActionIcon>
  );

  return (
    <Popover
      opened={isOpen}
      position="bottom-start"
      radius="lg"
      trapFocus
      withRoles={false}
      // In a short window, the calendar covers its field rather than leaving the viewport.
      middlewares={{ shift: { crossAxis: true } }}
      onDismiss={popover.close}
    >
      <ParsedInput
        {...props}
        placeholder="dd/mm/yyyy"
        parseText={parseDate}
        formatValue={formatDateWithYear}
        parseErrorMessage="Enter a date like 25/3/27."
        inputContainer={renderPopoverTarget}
        rightSection={!disabled && calendarButton}
        onMouseDown={popover.close}
      />
      <Popover.Dropdown
        role="dialog"
        aria-label="Calendar"
        tabIndex={-1}
        p="sm"
        onFocus={stopEscapePropagation}
      >
        <Calendar date={value || null} onSelect={selectDate} />
      </Popover.Dropdown>
    </Popover>
  );
}
