import {
  CaretRightIcon,
  CheckCircleIcon,
  HardDrivesIcon,
  HourglassIcon,
  type Icon,
  WarningIcon,
} from "@phosphor-icons/react";
import { useIsFetching } from "@tanstack/react-query";
import { formatCount } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import { useBackupProblem } from "../backups/useBackupProblem";
import type { Tone } from "../ui/colors";
import { RowAnchor } from "../ui/LinkRow";
import { Row, RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { usePendingTasks } from "./usePendingTasks";

interface TaskRowProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  path: string;
}

function TaskRow({ icon, tone, title, path }: TaskRowProps): ReactNode {
  return (
    <Row icon={icon} iconTone={tone} title={<RowAnchor to={path}>{title}</RowAnchor>}>
      <CaretRightIcon size={16} weight="bold" color="var(--color-muted)" />
    </Row>
  );
}

function NoTasksRow(): ReactNode {
  const isLoading = useIsFetching({ predicate: (query) => query.state.data === undefined }) > 0;
  const subtitle = "Timesheets, bills and leave requests show up here.";
  return isLoading ? (
    <Row icon={HourglassIcon} title="Checking…" subtitle={subtitle} />
  ) : (
    <Row icon={CheckCircleIcon} iconTone="success" title="Nothing is waiting" subtitle={subtitle} />
  );
}

export function PendingTaskList({ flaggedShiftCount }: { flaggedShiftCount: number }): ReactNode {
  const tasks = usePendingTasks();
  const backupProblem = useBackupProblem();
  const isEmpty = backupProblem === null && flaggedShiftCount === 0 && tasks.length === 0;
  return (
    <Section title="Waiting for you">
      <RowGroup label="Waiting for you">
        {backupProblem && (
          <TaskRow icon={HardDrivesIcon} tone="warning" title={backupProblem} path="/backups" />
        )}
        {flaggedShiftCount > 0 && (
          <TaskRow
            icon={WarningIcon}
            tone="warning"
            title={`${formatCount(flaggedShiftCount, "shift")} to check this week`}
            path="/timesheets"
          />
        )}
        {tasks.map(({ sidebarItem, title, path = sidebarItem.path }) => (
          <TaskRow key={sidebarItem.path} icon={sidebarItem.icon} title={title} path={path} />
        ))}
        {isEmpty && <NoTasksRow />}
      </RowGroup>
    </Section>
  );
}
