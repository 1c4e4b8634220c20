import { Button, Stack } from "@mantine/core";
import { CheckCircleIcon, HourglassIcon } from "@phosphor-icons/react";
import { useIsFetching } from "@tanstack/react-query";
import { type ReactNode, useContext } from "react";
import { Link } from "react-router";

import type { SidebarItem } from "../feature";
import { SidebarItemsContext } from "../shell/sidebarItemsContext";
import { Row, RowGroup } from "../ui/RowGroup";
import { SectionLabel } from "../ui/SectionLabel";
import classes from "./PendingTaskList.module.css";

function PendingTaskRow({
  item,
  useCount,
}: {
  item: SidebarItem;
  useCount: () => number;
}): ReactNode {
  const count = useCount();
  if (count === 0) {
    return null;
  }
  return (
    <Row icon={item.icon} title={item.describeCount?.(count) ?? `${item.label}: ${count} to check`}>
      <Button
        component={Link}
        to={item.path}
        variant="default"
        size="sm"
        aria-label={`Open ${item.label}`}
      >
        Open
      </Button>
    </Row>
  );
}

export function PendingTaskList(): ReactNode {
  const items = useContext(SidebarItemsContext);
  const isLoading = useIsFetching({ predicate: (query) => query.state.data === undefined }) > 0;
  return (
    <Stack component="section" gap={8} className={classes.section}>
      <SectionLabel>Waiting for you</SectionLabel>
      <RowGroup label="Waiting for you">
        {items.map(
          (item) =>
            item.useCount && (
              <PendingTaskRow key={item.path} item={item} useCount={item.useCount} />
            ),
        )}
        <Row
          icon={isLoading ? HourglassIcon : CheckCircleIcon}
          title={isLoading ? "Checking…" : "Nothing is waiting"}
          subtitle="Timesheets, bills and leave requests show up here."
        />
      </RowGroup>
    </Stack>
  );
}
