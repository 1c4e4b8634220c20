import { ActionIcon, Popover } from "@mantine/core";
import { DatePicker } from "@mantine/dates";
import { useDisclosure } from "@mantine/hooks";
import { CalendarBlankIcon } from "@phosphor-icons/react";
import { getLocalDate, type LocalDate } from "@utebook/domain/localDate";
import type { ReactNode } from "react";

import classes from "./CalendarButton.module.css";

/** A Mantine modal ignores Escape from an element with this attribute. */
const ESCAPE_ATTRIBUTES = { "data-mantine-stop-propagation": true };

interface CalendarButtonProps {
  date: LocalDate | null;
  onSelect: (date: LocalDate) => void;
}

export function CalendarButton({ date, onSelect }: CalendarButtonProps): ReactNode {
  const [isOpen, popover] = useDisclosure();
  const initialDate = date ?? getLocalDate(new Date());

  function selectDate(selectedDate: LocalDate | null): void {
    if (selectedDate !== null) {
      onSelect(selectedDate);
    }
    popover.close();
  }

  return (
    <Popover
      opened={isOpen}
      position="bottom-end"
      radius="lg"
      trapFocus
      returnFocus
      // In a short window, the calendar covers its field rather than leaving the viewport.
      middlewares={{ shift: { crossAxis: true } }}
      onDismiss={popover.close}
    >
      <Popover.Target>
        <ActionIcon variant="subtle" size={36} aria-label="Calendar" onClick={popover.toggle}>
          <CalendarBlankIcon />
        </ActionIcon>
      </Popover.Target>
      <Popover.Dropdown p="sm" {...ESCAPE_ATTRIBUTES}>
        <DatePicker
          value={date}
          defaultDate={initialDate}
          maxLevel="month"
          highlightToday
          weekendDays={[]}
          // Disables the shortcuts to other levels. The arrow keys still move between days.
          enableKeyboardNavigation={false}
          ariaLabels={{ previousMonth: "Previous month", nextMonth: "Next month" }}
          classNames={{
            day: classes.day,
            weekday: classes.weekday,
            calendarHeaderLevel: classes.monthName,
            calendarHeaderControl: classes.monthControl,
          }}
          attributes={{
            calendarHeaderControl: ESCAPE_ATTRIBUTES,
            calendarHeaderLevel: ESCAPE_ATTRIBUTES,
          }}
          getDayProps={(day) => ({ ...ESCAPE_ATTRIBUTES, mod: { autofocus: day === initialDate } })}
          onChange={selectDate}
        />
      </Popover.Dropdown>
    </Popover>
  );
}
