import { Button, Stack } from "@mantine/core";
import { useDidUpdate } from "@mantine/hooks";
import { ModalsProvider } from "@mantine/modals";
import { type MouseEvent, type ReactNode, useRef } from "react";
import { Outlet, ScrollRestoration, useLocation } from "react-router";

import classes from "./AppLayout.module.css";
import { ConnectionNotice } from "./ConnectionNotice";
import { Sidebar } from "./Sidebar";

export function AppLayout({ businessName }: { businessName: string }): ReactNode {
  const contentRef = useRef<HTMLDivElement>(null);
  const { pathname } = useLocation();

  function focusContent(): void {
    contentRef.current?.focus({ preventScroll: true });
  }

  function skipToContent(event: MouseEvent): void {
    // A fragment navigation would trigger the unsaved-changes prompt.
    event.preventDefault();
    focusContent();
  }

  useDidUpdate(focusContent, [pathname]);
  return (
    <ModalsProvider>
      <div className={classes.layout}>
        <Button component="a" href="#content" className={classes.skipLink} onClick={skipToContent}>
          Skip to content
        </Button>
        <Sidebar businessName={businessName} />
        <Stack
          component="main"
          id="content"
          ref={contentRef}
          tabIndex={-1}
          className={classes.content}
        >
          <ConnectionNotice />
          <Outlet />
        </Stack>
      </div>
      <ScrollRestoration />
    </ModalsProvider>
  );
}
