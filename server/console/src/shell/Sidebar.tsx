import { Box, Burger, Text, UnstyledButton } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { SignOutIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";
import { NavLink } from "react-router";

import type { PendingTask } from "../feature";
import { useSignOut } from "../session/useSignOut";
import { usePendingTasks } from "../today/usePendingTasks";
import { Brand } from "../ui/Brand";
import classes from "./Sidebar.module.css";
import { SIDEBAR_ITEMS } from "./sidebarItems";

function TaskCount({ task }: { task: PendingTask | undefined }): ReactNode {
  return task && <span className={classes.count}>{task.count}</span>;
}

/** In a narrow window it is a top bar, and a button expands its menu. */
export function Sidebar({ businessName }: { businessName: string }): ReactNode {
  const [isExpanded, menu] = useDisclosure();
  const signOut = useSignOut();
  const tasks = usePendingTasks();
  return (
    <aside className={classes.sidebar} data-print="hidden">
      <div className={classes.panel}>
        <div className={classes.header}>
          <Brand />
          <Burger
            hiddenFrom="sm"
            color="currentColor"
            aria-label="Menu"
            aria-expanded={isExpanded}
            opened={isExpanded}
            onClick={menu.toggle}
          />
        </div>
        <Box className={classes.menu} mod={{ expanded: isExpanded }}>
          <nav aria-label="Pages" className={classes.items}>
            {SIDEBAR_ITEMS.map(({ label, path, icon: ItemIcon }) => (
              <NavLink key={path} to={path} className={classes.item} onClick={menu.close}>
                {({ isActive }) => (
                  <>
                    <ItemIcon weight={isActive ? "fill" : "regular"} />
                    {label}
                    <TaskCount task={tasks.find((task) => task.sidebarItem.path === path)} />
                  </>
                )}
              </NavLink>
            ))}
          </nav>
          <div className={classes.account}>
            <Text size="sm" px="sm" truncate>
              {businessName}
            </Text>
            <UnstyledButton className={classes.item} onClick={signOut}>
              <SignOutIcon />
              Sign out
            </UnstyledButton>
          </div>
        </Box>
      </div>
    </aside>
  );
}
