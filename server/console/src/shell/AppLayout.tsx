import { Button, Stack } from "@mantine/core";
import { ModalsProvider } from "@mantine/modals";
import type { ReactNode } from "react";
import { Outlet, ScrollRestoration } from "react-router";

import classes from "./AppLayout.module.css";
import { Sidebar } from "./Sidebar";
import { SIDEBAR_ITEMS } from "./sidebarItems";
import { SidebarItemsContext } from "./sidebarItemsContext";

export function AppLayout({ businessName }: { businessName: string }): ReactNode {
  return (
    <ModalsProvider>
      <div className={classes.layout}>
        <Button component="a" href="#content" className={classes.skipLink}>
          Skip to content
        </Button>
        <Sidebar businessName={businessName} />
        <Stack component="main" id="content" className={classes.content}>
          <SidebarItemsContext value={SIDEBAR_ITEMS}>
            <Outlet />
          </SidebarItemsContext>
        </Stack>
      </div>
      <ScrollRestoration />
    </ModalsProvider>
  );
}
