import { PAY_CATEGORIES, type PayCategory } from "@utebook/domain/payCategories";

import { type Database, runInTransaction } from "../database/database";
import { defineUpsert } from "../database/statements";
import { createFieldError } from "../http/errors";
import { getWorker, listWorkers } from "../workers/service";
import type { PayrollSettings } from "./schemas";
import { payrollCategoryNames, payrollEmployees } from "./tables";

const DEFAULT_CATEGORY_NAMES: Record<PayCategory, string> = {
  ordinary: "Base Hourly",
  timeAndAHalf: "Overtime (1.5x)",
  doubleTime: "Overtime (2x)",
  annualLeave: "Annual Leave Pay",
  personalLeave: "Personal Leave Pay",
  longServiceLeave: "Long Service Leave Pay",
  annualCashOut: "Annual Leave Cash Out",
  personalCashOut: "Personal Leave Cash Out",
  longServiceCashOut: "Long Service Leave Cash Out",
};

const upsertCategoryName = defineUpsert(payrollCategoryNames, [payrollCategoryNames.category]);
const upsertEmployee = defineUpsert(payrollEmployees, [payrollEmployees.workerId]);

export function getCategoryNames(database: Database): Record<PayCategory, string> {
  const rows = database.select().from(payrollCategoryNames).all();
  return {
    ...DEFAULT_CATEGORY_NAMES,
    ...Object.fromEntries(rows.map((row) => [row.category, row.name])),
  };
}

/** Returns the payroll product's employee ids, keyed by worker id. */
export function getEmployeeIds(database: Database): Map<string, string> {
  const rows = database.select().from(payrollEmployees).all();
  return new Map(rows.map((row) => [row.workerId, row.employeeId]));
}

export function getPayrollSettings(database: Database): PayrollSettings {
  const categoryNames = getCategoryNames(database);
  const employeeIds = getEmployeeIds(database);
  return {
    categories: PAY_CATEGORIES.map((category) => ({ category, name: categoryNames[category] })),
    employees: listWorkers(database).map(({ id }) => ({
      workerId: id,
      employeeId: employeeIds.get(id) ?? "",
    })),
  };
}

export function savePayrollSettings(
  database: Database,
  { categories, employees }: PayrollSettings,
): void {
  const employeeIds = employees.map((employee) => employee.employeeId);
  runInTransaction(database, () => {
    for (const category of categories) {
      upsertCategoryName(database, category);
    }
    for (const [index, { workerId, employeeId }] of employees.entries()) {
      if (employeeId !== "" && employeeIds.indexOf(employeeId) < index) {
        throw createFieldError(`employees.${index}.employeeId`, "Another worker has this ID.");
      }
      upsertEmployee(database, { workerId: getWorker(database, workerId).id, employeeId });
    }
  });
}
