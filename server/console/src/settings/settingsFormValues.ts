import { formatAbn } from "@utebook/domain/abn";
import { formatBsb } from "@utebook/domain/bankAccount";

import type { Schemas } from "../api/types";

type Settings = Schemas["Settings"];
type NumberFieldName = "paymentTermsDays" | "nextInvoiceNumber" | "markupBasisPoints";

/** A number input's value is a string while it is empty or ends in a zero or a point. */
export type SettingsFormValues = Omit<Settings, NumberFieldName> &
  Record<"paymentTermsDays" | "nextInvoiceNumber" | "markupPercent", number | string>;

export function toFormValues({ markupBasisPoints, ...settings }: Settings): SettingsFormValues {
  return {
    ...settings,
    abn: formatAbn(settings.abn),
    bsb: formatBsb(settings.bsb),
    markupPercent: markupBasisPoints / 100,
  };
}

function toSettings({ markupPercent, ...values }: SettingsFormValues): Settings {
  return {
    ...values,
    paymentTermsDays: Number(values.paymentTermsDays),
    nextInvoiceNumber: Number(values.nextInvoiceNumber),
    markupBasisPoints: Math.round(Number(markupPercent) * 100),
  };
}

/** Returns only the edited settings, so that a form left open cannot rewind the invoice number. */
export function getSettingsChanges(
  initialValues: SettingsFormValues,
  values: SettingsFormValues,
): Partial<Settings> {
  const initialSettings = new Map(Object.entries(toSettings(initialValues)));
  return Object.fromEntries(
    Object.entries(toSettings(values)).filter(
      ([name, value]) => value !== initialSettings.get(name),
    ),
  );
}
