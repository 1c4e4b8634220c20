import { Button, Stack } from "@mantine/core";
import { CheckCircleIcon, HardDrivesIcon, HourglassIcon, WarningIcon } from "@phosphor-icons/react";
import { useIsFetching } from "@tanstack/react-query";
import { formatCount } from "@utebook/domain/textFormats";
import { type ReactNode, useContext } from "react";
import { Link } from "react-router";

import { useBackupTask } from "../backups/useBackupTask";
import type { SidebarItem } from "../feature";
import { SidebarItemsContext } from "../shell/sidebarItemsContext";
import { Row, RowGroup } from "../ui/RowGroup";
import { SectionLabel } from "../ui/SectionLabel";
import classes from "./PendingTaskList.module.css";

interface TaskRowProps extends Pick<SidebarItem, "icon" | "path"> {
  title: string;
}

function TaskRow({ icon, title, path }: TaskRowProps): ReactNode {
  return (
    <Row icon={icon} title={title}>
      <Button component={Link} to={path} variant="default" size="sm" aria-label={`Open ${title}`}>
        Open
      </Button>
    </Row>
  );
}

function SidebarTaskRow({
  item,
  useCount,
}: {
  item: SidebarItem;
  useCount: () => number;
}): ReactNode {
  const count = useCount();
  const title = item.describeCount?.(count) ?? `${item.label}: ${count} to check`;
  return count > 0 && <TaskRow icon={item.icon} title={title} path={item.path} />;
}

export function PendingTaskList({ flaggedShiftCount }: { flaggedShiftCount: number }): ReactNode {
  const items = useContext(SidebarItemsContext);
  const backupTask = useBackupTask();
  const isLoading = useIsFetching({ predicate: (query) => query.state.data === undefined }) > 0;
  return (
    <Stack component="section" gap={8} className={classes.section}>
      <SectionLabel>Waiting for you</SectionLabel>
      <RowGroup label="Waiting for you">
        {flaggedShiftCount > 0 && (
          <TaskRow
            icon={WarningIcon}
            title={`${formatCount(flaggedShiftCount, "shift")} to check this week`}
            path="/timesheets"
          />
        )}
        {items.map(
          (item) =>
            item.useCount && (
              <SidebarTaskRow key={item.path} item={item} useCount={item.useCount} />
            ),
        )}
        {backupTask && <TaskRow icon={HardDrivesIcon} title={backupTask} path="/backups" />}
        <Row
          icon={isLoading ? HourglassIcon : CheckCircleIcon}
          title={isLoading ? "Checking…" : "Nothing is waiting"}
          subtitle="Timesheets, bills and leave requests show up here."
        />
      </RowGroup>
    </Stack>
  );
}
