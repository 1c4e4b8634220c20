import { expect, it } from "vitest";

import { getSettingsChanges } from "./settingsFormValues";

it("returns only the edited settings, with the markup in basis points", () => {
  const values = { abn: "", paymentTermsDays: 14, nextInvoiceNumber: 1001, markupPercent: 0 };

  const changes = getSettingsChanges(values, { ...values, markupPercent: "16.10" });

  expect(changes).toEqual({ markupBasisPoints: 1610 });
});
