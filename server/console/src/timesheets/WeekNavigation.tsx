import { ActionIcon, Button, Group, Text } from "@mantine/core";
import { CaretLeftIcon, CaretRightIcon } from "@phosphor-icons/react";
import {
  addDays,
  DAYS_PER_WEEK,
  getLocalDate,
  listWeekDates,
  type LocalDate,
} from "@utebook/domain/localDate";
import type { ReactNode } from "react";

import { formatWeek } from "../ui/formats";

interface WeekNavigationProps {
  date: LocalDate;
  weekStartDate: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** The arrows keep their position as the week changes, so they can be clicked repeatedly. */
export function WeekNavigation({ date, weekStartDate, onChange }: WeekNavigationProps): ReactNode {
  const today = getLocalDate(new Date());
  return (
    <>
      <Group gap={0} wrap="nowrap" bg="var(--color-raised)" bdrs="xl">
        <ActionIcon
          variant="default"
          size="xl"
          radius="xl"
          data-print="hidden"
          aria-label="Previous week"
          onClick={() => onChange(addDays(date, -DAYS_PER_WEEK))}
        >
          <CaretLeftIcon size={18} weight="bold" />
        </ActionIcon>
        <Text aria-live="polite" fw={700} miw="11rem" ta="center">
          {formatWeek(weekStartDate)}
        </Text>
        <ActionIcon
          variant="default"
          size="xl"
          radius="xl"
          data-print="hidden"
          aria-label="Next week"
          onClick={() => onChange(addDays(date, DAYS_PER_WEEK))}
        >
          <CaretRightIcon size={18} weight="bold" />
        </ActionIcon>
      </Group>
      {!listWeekDates(weekStartDate).includes(today) && (
        <Button variant="subtle" px="sm" onClick={() => onChange(today)}>
          This week
        </Button>
      )}
    </>
  );
}
