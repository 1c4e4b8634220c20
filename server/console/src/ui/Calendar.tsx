import { DatePicker } from "@mantine/dates";
import { getLocalDate, type LocalDate } from "@utebook/domain/localDate";
import type { ReactNode } from "react";

import classes from "./Calendar.module.css";

interface CalendarProps {
  date: LocalDate | null;
  onSelect: (date: LocalDate) => void;
}

export function Calendar({ date, onSelect }: CalendarProps): ReactNode {
  const initialDate = date ?? getLocalDate(new Date());
  return (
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
      getDayProps={(day) => ({ "data-autofocus": day === initialDate || undefined })}
      onChange={(selectedDate) => selectedDate && onSelect(selectedDate)}
    />
  );
}
