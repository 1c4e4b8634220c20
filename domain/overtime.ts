/** The part of a shift's hours that the owner marked as overtime, at each rate. */
export interface Overtime {
  timeAndAHalfCentihours: number;
  doubleTimeCentihours: number;
}

export const NO_OVERTIME: Overtime = { timeAndAHalfCentihours: 0, doubleTimeCentihours: 0 };

export function sumOvertime(overtime: Overtime): number {
  return overtime.timeAndAHalfCentihours + overtime.doubleTimeCentihours;
}
