import { zodResolver } from "@hookform/resolvers/zod";
import { formatBsb, formatMaskedNumber, getAccountLastDigits } from "@utebook/domain/bankAccount";
import { type BankAccountFields, DETAIL_GROUP_LABELS } from "@utebook/domain/personalDetails";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { useServices } from "../device/ServicesContext";
import { type BankAccount, bankAccountEntity } from "../entities/profile";
import { Columns } from "../ui/Columns";
import { FormTextField } from "../ui/FormTextField";
import { createBankAccountSchema, findRecordWithNumber } from "./detailForms";
import { DetailsForm, type DetailsRecord } from "./DetailsForm";
import { DetailsScreen } from "./DetailsScreen";
import { ExplanationCard } from "./ExplanationCard";
import { SECRET_INPUT_PROPS } from "./secretInput";
import { useDetails } from "./useDetails";

function BankAccountForm(): ReactNode {
  const { random } = useServices();
  const account = useDetails(bankAccountEntity);
  const maskedAccount = findRecordWithNumber(account);
  const form = useForm({
    defaultValues: {
      accountName: account?.accountName ?? "",
      bsb: formatBsb(account?.bsb ?? ""),
      accountNumber: "",
    },
    resolver: zodResolver(createBankAccountSchema(maskedAccount?.bsb)),
    mode: "onTouched",
  });
  const { control, setFocus } = form;

  function createRecord(
    { accountNumber, ...fields }: BankAccountFields,
    baseRecord: DetailsRecord,
  ): BankAccount {
    if (maskedAccount && accountNumber === "") {
      return { ...maskedAccount, ...baseRecord, ...fields };
    }
    const lastDigits = getAccountLastDigits(accountNumber);
    return { ...baseRecord, ...fields, accountNumber, lastDigits, numberId: random.createUuid() };
  }

  return (
    <DetailsForm
      title={DETAIL_GROUP_LABELS.bankAccount}
      entity={bankAccountEntity}
      form={form}
      createRecord={createRecord}
    >
      <FormTextField
        control={control}
        name="accountName"
        label="Account name"
        autoCapitalize="words"
        autoComplete="name"
        onNext={() => setFocus("bsb")}
      />
      <Columns>
        <FormTextField
          control={control}
          name="bsb"
          label="BSB"
          inputMode="numeric"
          autoComplete="off"
          onNext={() => setFocus("accountNumber")}
        />
        <FormTextField
          control={control}
          name="accountNumber"
          label="Account number"
          placeholder={maskedAccount && formatMaskedNumber(maskedAccount.lastDigits)}
          hint={maskedAccount && "Type to replace it."}
          {...SECRET_INPUT_PROPS}
        />
      </Columns>
      <ExplanationCard title="Where your pay goes">
        The office is told about every change, and may check it with you before the next pay run.
        Once they have the number, this phone keeps only its last digits.
      </ExplanationCard>
    </DetailsForm>
  );
}

export function BankAccountScreen(): ReactNode {
  return <DetailsScreen entity={bankAccountEntity} Form={BankAccountForm} />;
}
