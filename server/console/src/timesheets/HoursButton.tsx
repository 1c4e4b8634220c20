import { Box, UnstyledButton } from "@mantine/core";
import type { Icon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { getToneProps, type Tone } from "../ui/colors";
import { focusAdjacentCell } from "./gridNavigation";
import classes from "./HoursButton.module.css";

export interface HoursStatus {
  tone: Tone;
  icon: Icon;
  /** Appended to the button's accessible name. */
  label: string;
}

interface HoursButtonProps {
  label: string;
  status: HoursStatus | null;
  /** Tab stops at one figure in each row, and the arrow keys reach the others. */
  isTabStop?: boolean;
  onClick: () => void;
  children: ReactNode;
}

/** A figure in the week grid. Its digits stay aligned with the column when it has a status. */
export function HoursButton({
  label,
  status,
  isTabStop = false,
  onClick,
  children,
}: HoursButtonProps): ReactNode {
  return (
    <UnstyledButton
      className={classes.button}
      aria-label={status ? `${label}, ${status.label}` : label}
      tabIndex={isTabStop ? 0 : -1}
      onClick={onClick}
      onKeyDown={focusAdjacentCell}
    >
      <Box component="span" className={classes.value} {...(status && getToneProps(status.tone))}>
        {status && <status.icon size={14} weight="bold" />}
        {children}
      </Box>
    </UnstyledButton>
  );
}
