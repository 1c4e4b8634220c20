import { router } from "expo-router";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import type { ReactNode } from "react";

import type { Shift } from "../entities/shift";
import { Banner } from "../ui/Banner";
import { formatRecentInstant } from "../ui/dateFormats";
import { isBreakForgotten, isShiftForgotten } from "./openShift";
import type { ClockControls } from "./useClock";

interface ClockWarningProps {
  openShift: Shift;
  now: string;
  controls: ClockControls;
}

/** Warns about a shift or a break that the worker has probably left running. */
export function ClockWarning({ openShift, now, controls }: ClockWarningProps): ReactNode {
  async function editBreak(): Promise<void> {
    await controls.endBreak();
    router.navigate(`/shift/${openShift.id}`);
  }

  if (isShiftForgotten(openShift, now)) {
    const message = `Forgot to clock off? On since ${formatRecentInstant(openShift.startAt, now)}.`;
    return <Banner message={message} icon={WarningIcon} tone="warning" />;
  }
  if (isBreakForgotten(openShift, now)) {
    const actions = [{ label: "Fix break", onPress: editBreak }];
    return (
      <Banner message="Forgot to resume?" icon={WarningIcon} tone="warning" actions={actions} />
    );
  }
  return null;
}
