import { Box, Text, UnstyledButton } from "@mantine/core";
import { SignOutIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";
import { NavLink } from "react-router";

import { api } from "../api/client";
import { Brand } from "../ui/Brand";
import { showError } from "../ui/notifications";
import classes from "./Sidebar.module.css";
import { SIDEBAR_ITEMS } from "./sidebarItems";

function ItemCount({ useCount }: { useCount: () => number }): ReactNode {
  const count = useCount();
  return count > 0 && <span className={classes.count}>{count}</span>;
}

export function Sidebar({ businessName }: { businessName: string }): ReactNode {
  const signOut = api.useMutation("delete", "/api/session", { onError: showError });
  return (
    <aside className={classes.sidebar} data-print="hidden">
      <Box px={6} py="sm">
        <Brand />
      </Box>
      <nav aria-label="Pages" className={classes.items}>
        {SIDEBAR_ITEMS.map(({ label, path, icon: ItemIcon, useCount }) => (
          <NavLink key={path} to={path} className={classes.item}>
            <ItemIcon />
            {label}
            {useCount && <ItemCount useCount={useCount} />}
          </NavLink>
        ))}
      </nav>
      <Text
        size="sm"
        px="sm"
        truncate
        flex="none"
        visibleFrom="sm"
        c="var(--color-on-inverse-muted)"
      >
        {businessName}
      </Text>
      <UnstyledButton className={classes.item} onClick={() => signOut.mutate({})}>
        <SignOutIcon />
        Sign out
      </UnstyledButton>
    </aside>
  );
}
