import { SimpleGrid, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { BankIcon } from "@phosphor-icons/react";
import { formatBsb, formatMaskedNumber } from "@utebook/domain/bankAccount";
import { type BankAccountFields, DETAIL_GROUP_LABELS } from "@utebook/domain/personalDetails";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { Detail } from "../ui/Detail";
import { FormModal } from "../ui/FormModal";
import { type DetailGroupProps, type DetailModalProps, DetailsCard } from "./DetailsCard";
import { MaskedDetail } from "./MaskedDetail";

type BankAccount = Schemas["BankAccount"];

function BankAccountModal({ workerId, record, onClose }: DetailModalProps<BankAccount>): ReactNode {
  const saveAccount = api.useMutation("put", "/api/workers/{id}/bank-account");
  const form = useForm<BankAccountFields>({
    initialValues: {
      accountName: record?.accountName ?? "",
      bsb: formatBsb(record?.bsb ?? ""),
      accountNumber: "",
    },
  });

  function submitAccount(values: BankAccountFields): Promise<unknown> {
    const body = { ...values, accountNumber: values.accountNumber || undefined };
    return saveAccount.mutateAsync({ params: { path: { id: workerId } }, body });
  }

  return (
    <FormModal
      title={DETAIL_GROUP_LABELS.bankAccount}
      submitLabel="Save"
      form={form}
      onSubmit={submitAccount}
      onClose={onClose}
    >
      <TextInput label="Account name" data-autofocus {...form.getInputProps("accountName")} />
      <SimpleGrid cols={2}>
        <TextInput label="BSB" inputMode="numeric" {...form.getInputProps("bsb")} />
        <TextInput
          label="Account number"
          description={record && "Leave it empty to keep this number."}
          placeholder={record && formatMaskedNumber(record.lastDigits)}
          inputMode="numeric"
          autoComplete="off"
          {...form.getInputProps("accountNumber")}
        />
      </SimpleGrid>
    </FormModal>
  );
}

export function BankAccountCard({ workerId, record }: DetailGroupProps<BankAccount>): ReactNode {
  return (
    <DetailsCard
      icon={BankIcon}
      title={DETAIL_GROUP_LABELS.bankAccount}
      renderModal={(onClose) => (
        <BankAccountModal workerId={workerId} record={record} onClose={onClose} />
      )}
    >
      <Detail label="BSB" value={record && formatBsb(record.bsb)} />
      {record ? (
        <MaskedDetail
          key={record.numberId}
          workerId={workerId}
          field="accountNumber"
          label="Account number"
          maskedValue={formatMaskedNumber(record.lastDigits)}
        />
      ) : (
        <Detail label="Account number" />
      )}
      <Detail label="Account name" value={record?.accountName} />
    </DetailsCard>
  );
}
