import { getIntervalMinutes } from "@utebook/domain/hours";
import { isShiftOverdue } from "@utebook/domain/shiftRules";

import type { DeviceServices } from "../device/services";
import { type Shift, shiftEntity } from "../entities/shift";
import type { Session } from "../session/session";
import { findOpenShift } from "./openShift";
import { completeShift, endBreak, getEventTime, startBreak, startShift } from "./shiftTransitions";

/** The writes behind the clock. Screens check first; these guards keep a missed check from saving. */
export class TimeClock {
  constructor(
    private readonly session: Pick<Session, "records" | "workerId">,
    private readonly services: Pick<DeviceServices, "clock" | "random">,
  ) {}

  async clockOn(jobId: string, startAt = this.services.clock.getCurrentTime()): Promise<void> {
    const identifiers = {
      id: this.services.random.createUuid(),
      workerId: this.session.workerId,
      jobId,
    };
    await this.saveOpenShift(startShift(identifiers, startAt));
  }

  startBreak(): Promise<void> {
    return this.changeOpenShift(startBreak);
  }

  endBreak(): Promise<void> {
    return this.changeOpenShift(endBreak);
  }

  clockOff(): Promise<void> {
    return this.changeOpenShift(completeShift);
  }

  /** Writes the clock-off first, so a crash between the two writes never leaves two open shifts. */
  async switchJob(jobId: string): Promise<void> {
    const now = this.services.clock.getCurrentTime();
    const openShift = this.getOpenShift();
    const switchAt = getEventTime(openShift, now);
    // Within its first minute the shift was on the wrong job, and has no time worth keeping apart.
    if (getIntervalMinutes(openShift, switchAt) === 0) {
      await this.changeOpenShift((shift) => ({ ...shift, jobId }));
      return;
    }
    await this.changeOpenShift((shift) => completeShift(shift, switchAt));
    await this.clockOn(jobId, switchAt);
  }

  /** Saves `shift` as the one open shift. Undo uses it to put a shift back as it was. */
  async saveOpenShift(shift: Shift): Promise<void> {
    const openShift = findOpenShift(this.session.records.listRecords(shiftEntity));
    if (openShift) {
      throw new Error(`Shift ${shift.id} cannot be open while shift ${openShift.id} is open`);
    }
    await this.session.records.saveRecord(shiftEntity, shift);
  }

  private getOpenShift(): Shift {
    const openShift = findOpenShift(this.session.records.listRecords(shiftEntity));
    if (!openShift) {
      throw new Error("This clock action requires an open shift");
    }
    return openShift;
  }

  private async changeOpenShift(transition: (shift: Shift, now: string) => Shift): Promise<void> {
    const now = this.services.clock.getCurrentTime();
    const openShift = this.getOpenShift();
    if (isShiftOverdue(openShift, now)) {
      throw new Error(`Shift ${openShift.id} started over 24 hours ago, at ${openShift.startAt}`);
    }
    await this.session.records.updateRecord(shiftEntity, openShift.id, (shift) =>
      transition(shift, now),
    );
  }
}
