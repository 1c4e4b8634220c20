import type { PayCategory } from "@utebook/domain/payCategories";

export const CATEGORY_LABELS: Record<PayCategory, string> = {
  ordinary: "Ordinary hours",
  timeAndAHalf: "Time and a half",
  doubleTime: "Double time",
  annualLeave: "Annual leave",
  personalLeave: "Personal leave",
  longServiceLeave: "Long service leave",
  annualCashOut: "Annual cash-out",
  personalCashOut: "Personal cash-out",
  longServiceCashOut: "Long service cash-out",
};
