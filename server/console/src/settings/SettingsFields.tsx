import { NumberInput, Textarea, TextInput } from "@mantine/core";
import type { UseFormReturnType } from "@mantine/form";
import type { ReactNode } from "react";

import { MoneyInput } from "../ui/MoneyInput";
import classes from "./SettingsForm.module.css";
import type { SettingsFormValues } from "./settingsFormValues";
import { SettingsSection } from "./SettingsSection";

export function SettingsFields({
  form,
}: {
  form: UseFormReturnType<SettingsFormValues>;
}): ReactNode {
  return (
    <>
      <SettingsSection title="Business" detail="Printed on invoices">
        <TextInput
          label="Business name"
          autoComplete="organization"
          {...form.getInputProps("businessName")}
        />
        <TextInput label="ABN" inputMode="numeric" {...form.getInputProps("abn")} />
        <TextInput label="Phone" type="tel" {...form.getInputProps("phone")} />
        <TextInput label="Email" type="email" {...form.getInputProps("email")} />
        <Textarea
          label="Address"
          autosize
          minRows={2}
          className={classes.wideField}
          {...form.getInputProps("address")}
        />
      </SettingsSection>
      <SettingsSection title="Invoices" detail="Past invoices don’t change">
        <MoneyInput
          label="Charge-out rate"
          description="Per hour, ex GST."
          {...form.getInputProps("chargeOutRateCents")}
        />
        <NumberInput
          label="Materials markup"
          description="Added to what each material cost you."
          rightSection="%"
          rightSectionWidth={40}
          decimalScale={2}
          allowNegative={false}
          {...form.getInputProps("markupPercent")}
        />
        <NumberInput
          label="Payment terms (days)"
          description="0 makes an invoice due on its date."
          allowDecimal={false}
          allowNegative={false}
          {...form.getInputProps("paymentTermsDays")}
        />
        <NumberInput
          label="Next invoice number"
          description="A number is never used twice."
          allowDecimal={false}
          allowNegative={false}
          {...form.getInputProps("nextInvoiceNumber")}
        />
        <Textarea
          label="Invoice footer"
          description="Your licence number, terms of trade or a thank you."
          autosize
          minRows={2}
          className={classes.wideField}
          {...form.getInputProps("invoiceFooter")}
        />
      </SettingsSection>
      <SettingsSection title="Bank account" detail="Where customers pay" columnCount={3}>
        <TextInput label="Account name" {...form.getInputProps("accountName")} />
        <TextInput label="BSB" inputMode="numeric" {...form.getInputProps("bsb")} />
        <TextInput
          label="Account number"
          inputMode="numeric"
          {...form.getInputProps("accountNumber")}
        />
      </SettingsSection>
      <SettingsSection
        title="Xero account codes"
        detail="From your chart of accounts"
        columnCount={3}
      >
        <TextInput
          label="Labour and other sales"
          {...form.getInputProps("xeroLabourAccountCode")}
        />
        <TextInput label="Materials sales" {...form.getInputProps("xeroMaterialsAccountCode")} />
        <TextInput label="Purchases" {...form.getInputProps("xeroPurchasesAccountCode")} />
      </SettingsSection>
      <SettingsSection title="This computer">
        <TextInput
          label="Computer name"
          description="Workers see this name on their phones."
          {...form.getInputProps("computerName")}
        />
      </SettingsSection>
    </>
  );
}
