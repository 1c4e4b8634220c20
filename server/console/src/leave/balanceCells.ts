import { formatLeaveCentihours, type LeaveType, parseLeaveHours } from "@utebook/domain/leave";

/** One input of the balances grid. An unset balance starts as empty text. */
export interface BalanceCell {
  workerId: string;
  type: LeaveType;
  initialText: string;
  text: string;
}

interface ChangedBalance {
  workerId: string;
  type: LeaveType;
  centihours: number;
}

const MINUS_PATTERN = /^\s*[-−]/;

function parseBalance(text: string): number | null {
  const centihours = parseLeaveHours(text.replace(MINUS_PATTERN, ""));
  return centihours !== null && MINUS_PATTERN.test(text) ? -centihours : centihours;
}

export function createBalanceCell(
  workerId: string,
  type: LeaveType,
  centihours: number | undefined,
): BalanceCell {
  const text = centihours === undefined ? "" : formatLeaveCentihours(centihours);
  return { workerId, type, initialText: text, text };
}

export function findCellError({ initialText, text }: BalanceCell): string | null {
  return text !== initialText && parseBalance(text) === null
    ? "Enter hours, such as 0 or 7.65."
    : null;
}

/** Leaves out unedited cells, so that saving cannot undo an approval made in the meantime. */
export function listChangedBalances(cells: BalanceCell[]): ChangedBalance[] {
  return cells.flatMap(({ workerId, type, initialText, text }) => {
    const centihours = parseBalance(text);
    return text === initialText || centihours === null ? [] : { workerId, type, centihours };
  });
}
