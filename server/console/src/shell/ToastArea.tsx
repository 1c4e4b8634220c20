import { getDefaultZIndex } from "@mantine/core";
import { Notifications } from "@mantine/notifications";
import type { ReactNode } from "react";

import classes from "./ToastArea.module.css";

/** In the bottom-left corner of the page, because every page aligns its actions to the right. */
export function ToastArea(): ReactNode {
  return (
    <Notifications
      limit={3}
      position="bottom-left"
      zIndex={getDefaultZIndex("app")}
      className={classes.area}
      data-print="hidden"
    />
  );
}
