import { TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { IdentificationBadgeIcon } from "@phosphor-icons/react";
import { DETAIL_GROUP_LABELS } from "@utebook/domain/personalDetails";
import { formatMaskedTfn, formatTfn } from "@utebook/domain/tfn";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { Detail } from "../ui/Detail";
import { FormModal } from "../ui/FormModal";
import { type DetailGroupProps, type DetailModalProps, DetailsCard } from "./DetailsCard";
import { MaskedDetail } from "./MaskedDetail";

type TaxDetails = Schemas["TaxDetails"];

function TaxModal({ workerId, record, onClose }: DetailModalProps<TaxDetails>): ReactNode {
  const saveTfn = api.useMutation("put", "/api/workers/{id}/tax-details");
  const form = useForm({ initialValues: { tfn: "" } });
  return (
    <FormModal
      title={DETAIL_GROUP_LABELS.taxDetails}
      submitLabel="Save"
      form={form}
      onSubmit={(body) => saveTfn.mutateAsync({ params: { path: { id: workerId } }, body })}
      onClose={onClose}
    >
      <TextInput
        label="TFN or exemption code"
        description="8 or 9 digits. Use 111 111 111 if they have applied for one, 333 333 333 if they are under 18, or 444 444 444 for a pensioner."
        placeholder={record && formatMaskedTfn(record.lastDigits)}
        inputMode="numeric"
        autoComplete="off"
        data-autofocus
        {...form.getInputProps("tfn")}
      />
    </FormModal>
  );
}

export function TaxCard({ workerId, record }: DetailGroupProps<TaxDetails>): ReactNode {
  return (
    <DetailsCard
      icon={IdentificationBadgeIcon}
      title={DETAIL_GROUP_LABELS.taxDetails}
      renderModal={(onClose) => <TaxModal workerId={workerId} record={record} onClose={onClose} />}
    >
      {record ? (
        <MaskedDetail
          key={record.numberId}
          workerId={workerId}
          field="tfn"
          label="Tax file number"
          maskedValue={formatMaskedTfn(record.lastDigits)}
          formatValue={formatTfn}
        />
      ) : (
        <Detail label="Tax file number" />
      )}
    </DetailsCard>
  );
}
