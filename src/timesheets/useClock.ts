import { formatHours } from "@utebook/domain/hours";
import { sumShiftCentihours } from "@utebook/domain/shiftRules";
import { router } from "expo-router";
import { AccessibilityInfo } from "react-native";

import { useServices } from "../device/ServicesContext";
import type { Job } from "../entities/job";
import { type Shift, shiftEntity } from "../entities/shift";
import { useJobLookup } from "../jobs/useJobs";
import { useSession } from "../session/contexts";
import { formatRecentInstant, formatTime } from "../ui/dateFormats";
import { usePrompt } from "../ui/PromptProvider";
import { useToast } from "../ui/Toast";
import { useAction } from "../ui/useAction";
import { useTapGuard } from "../ui/useTapGuard";
import { getClockOnTime, isShiftForgotten, listShiftsSinceClockOn } from "./openShift";
import { TimeClock } from "./timeClock";
import { useOpenShift } from "./useShifts";

export interface ClockControls {
  /** While a shift is open this saves nothing, and offers to switch job instead. */
  clockOn(job: Job): Promise<void>;
  /** Clocks on to `job`, ending any open shift. */
  startWorkOn(job: Job): Promise<void>;
  startBreak(): Promise<void>;
  endBreak(): Promise<void>;
  clockOff(openShift: Shift): Promise<void>;
  /** Undoes a clock-off by saving the shift in its open state. */
  restoreShift(openShift: Shift): Promise<void>;
}

export function useClock(): ClockControls {
  const services = useServices();
  const session = useSession();
  const timeClock = new TimeClock(session, services);
  const openShift = useOpenShift();
  const getJob = useJobLookup();
  const guardTap = useTapGuard();
  const runAction = useAction();
  const showPrompt = usePrompt();
  const showToast = useToast();
  const listShifts = (): Shift[] => session.records.listRecords(shiftEntity);

  /** `announcement` is for an action that shows no toast, which would be announced. */
  function runClockAction(action: () => Promise<void>, announcement?: string): Promise<void> {
    return guardTap(async () => {
      showToast(null);
      if (await runAction(action)) {
        services.system.playHaptic("success");
        if (announcement) {
          AccessibilityInfo.announceForAccessibility(announcement);
        }
      }
    });
  }

  function askForFinishTime(shift: Shift): void {
    const clockOnAt = getClockOnTime(shift, listShifts());
    const clockOnText = formatRecentInstant(clockOnAt, services.clock.getCurrentTime());
    showPrompt({
      title: "Forgot to clock off?",
      message: `You’ve been clocked on since ${clockOnText}. Enter when that shift finished first.`,
      actions: [
        { label: "Enter finish time", onPress: () => router.navigate(`/shift/${shift.id}`) },
        { label: "Not now", variant: "plain" },
      ],
    });
  }

  async function startWorkOn(job: Job): Promise<void> {
    if (!openShift) {
      await runClockAction(() => timeClock.clockOn(job.id), `Clocked on to ${job.customerName}`);
    } else if (isShiftForgotten(openShift, listShifts(), services.clock.getCurrentTime())) {
      askForFinishTime(openShift);
    } else if (getJob(openShift.jobId).id !== job.id) {
      await runClockAction(async () => {
        await timeClock.switchJob(job.id);
        showToast({ message: `Switched to ${job.customerName}` });
      });
    }
  }

  async function clockOn(job: Job): Promise<void> {
    if (!openShift) {
      return startWorkOn(job);
    }
    const currentJob = getJob(openShift.jobId);
    const switchAction = {
      label: "Switch job",
      variant: "secondary",
      onPress: () => startWorkOn(job),
    } as const;
    showPrompt({
      title: "You’re already clocked on",
      message: `You’ve been on ${currentJob.customerName} since ${formatTime(openShift.startAt)}. Only one shift can run at a time.`,
      actions: [
        { label: "Keep current shift" },
        ...(currentJob.id === job.id ? [] : [switchAction]),
      ],
    });
  }

  async function restoreShift(shift: Shift): Promise<void> {
    if (await runAction(() => timeClock.saveOpenShift(shift))) {
      AccessibilityInfo.announceForAccessibility("Clock-off undone");
    }
  }

  function clockOff(shift: Shift): Promise<void> {
    return runClockAction(async () => {
      await timeClock.clockOff();
      const shifts = listShiftsSinceClockOn(shift, listShifts());
      const centihours = sumShiftCentihours(shifts, services.clock.getCurrentTime());
      showToast({
        message: `Clocked off · ${formatHours(centihours)}`,
        action: { label: "Undo", onPress: () => restoreShift(shift) },
      });
    });
  }

  return {
    clockOn,
    startWorkOn,
    startBreak: () => runClockAction(() => timeClock.startBreak(), "Break started"),
    endBreak: () => runClockAction(() => timeClock.endBreak(), "Break ended"),
    clockOff,
    restoreShift,
  };
}
