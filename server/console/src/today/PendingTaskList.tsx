import {
  CaretRightIcon,
  CheckCircleIcon,
  HardDrivesIcon,
  HourglassIcon,
  WarningIcon,
} from "@phosphor-icons/react";
import { useIsFetching } from "@tanstack/react-query";
import { formatCount } from "@utebook/domain/textFormats";
import { type ReactNode, useContext } from "react";

import { useBackupProblem } from "../backups/useBackupProblem";
import type { PendingTask, SidebarItem } from "../feature";
import { SidebarItemsContext } from "../shell/sidebarItemsContext";
import { RowAnchor } from "../ui/LinkRow";
import { Row, RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import classes from "./PendingTaskList.module.css";

interface TaskRowProps extends Pick<SidebarItem, "icon" | "path"> {
  title: string;
}

function TaskRow({ icon, title, path }: TaskRowProps): ReactNode {
  return (
    <Row icon={icon} title={<RowAnchor to={path}>{title}</RowAnchor>}>
      <CaretRightIcon size={16} weight="bold" color="var(--color-muted)" />
    </Row>
  );
}

function SidebarTaskRow({
  item,
  useTask,
}: {
  item: SidebarItem;
  useTask: () => PendingTask;
}): ReactNode {
  const { count, title, path = item.path } = useTask();
  return count > 0 && <TaskRow icon={item.icon} title={title} path={path} />;
}

export function PendingTaskList({ flaggedShiftCount }: { flaggedShiftCount: number }): ReactNode {
  const items = useContext(SidebarItemsContext);
  const backupProblem = useBackupProblem();
  const isLoading = useIsFetching({ predicate: (query) => query.state.data === undefined }) > 0;
  return (
    <Section title="Waiting for you">
      <RowGroup label="Waiting for you" className={classes.list}>
        {backupProblem && <TaskRow icon={HardDrivesIcon} title={backupProblem} path="/backups" />}
        {flaggedShiftCount > 0 && (
          <TaskRow
            icon={WarningIcon}
            title={`${formatCount(flaggedShiftCount, "shift")} to check this week`}
            path="/timesheets"
          />
        )}
        {items.map(
          (item) =>
            item.useTask && <SidebarTaskRow key={item.path} item={item} useTask={item.useTask} />,
        )}
        <Row
          icon={isLoading ? HourglassIcon : CheckCircleIcon}
          title={isLoading ? "Checking…" : "Nothing is waiting"}
          subtitle="Timesheets, bills and leave requests show up here."
        />
      </RowGroup>
    </Section>
  );
}
