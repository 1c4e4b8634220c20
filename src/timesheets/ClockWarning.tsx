import { router } from "expo-router";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import type { ReactNode } from "react";

import { type Shift, shiftEntity } from "../entities/shift";
import { useRecords } from "../session/useRecords";
import { Banner } from "../ui/Banner";
import { formatRecentInstant } from "../ui/dateFormats";
import { getClockOnTime, isBreakForgotten, isShiftForgotten } from "./openShift";
import { OverlapWarning } from "./OverlapWarning";
import type { ClockControls } from "./useClock";

interface ClockWarningProps {
  openShift: Shift;
  now: string;
  controls: ClockControls;
}

/** Warns about a shift or a break that the worker has probably left running, or an overlap. */
export function ClockWarning({ openShift, now, controls }: ClockWarningProps): ReactNode {
  const allShifts = useRecords(shiftEntity);

  async function editBreak(): Promise<void> {
    await controls.endBreak();
    router.navigate(`/shift/${openShift.id}`);
  }

  if (isShiftForgotten(openShift, allShifts, now)) {
    const clockOnText = formatRecentInstant(getClockOnTime(openShift, allShifts), now);
    const message = `Forgot to clock off? On since ${clockOnText}.`;
    return <Banner message={message} icon={WarningIcon} tone="warning" />;
  }
  if (isBreakForgotten(openShift, now)) {
    const actions = [{ label: "Fix break", onPress: editBreak }];
    return (
      <Banner message="Forgot to resume?" icon={WarningIcon} tone="warning" actions={actions} />
    );
  }
  return <OverlapWarning shift={openShift} now={now} />;
}
