export const PAY_CATEGORIES = [
  "ordinary",
  "timeAndAHalf",
  "doubleTime",
  "annualLeave",
  "personalLeave",
  "longServiceLeave",
  "annualCashOut",
  "personalCashOut",
  "longServiceCashOut",
] as const;

export type PayCategory = (typeof PAY_CATEGORIES)[number];
