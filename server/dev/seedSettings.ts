import { SAMPLE_BUSINESS_NAME } from "@utebook/domain/sampleBusiness";

import type { OfficeContext } from "../src/context";
import { updateSettings } from "../src/settings/service";

export function seedSettings({ database }: OfficeContext): void {
  updateSettings(database, {
    abn: "11223491505",
    address: "4 Maddox Road\nWilliamstown North VIC 3016",
    phone: "(03) 5550 0100",
    email: "accounts@hobsonsbay.example",
    accountName: SAMPLE_BUSINESS_NAME,
    bsb: "063000",
    accountNumber: "00774120",
    invoiceFooter: "Thanks for your business. All work complies with AS/NZS 3500.",
    nextInvoiceNumber: 2038,
    chargeOutRateCents: 11_000,
    markupBasisPoints: 2_000,
  });
}
