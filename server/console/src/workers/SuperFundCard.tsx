import { SimpleGrid, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { PiggyBankIcon } from "@phosphor-icons/react";
import { DETAIL_GROUP_LABELS } from "@utebook/domain/personalDetails";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { Detail } from "../ui/Detail";
import { FormModal } from "../ui/FormModal";
import { type DetailGroupProps, type DetailModalProps, DetailsCard } from "./DetailsCard";

type SuperFund = Schemas["SuperFund"];

function SuperFundModal({ workerId, record, onClose }: DetailModalProps<SuperFund>): ReactNode {
  const saveFund = api.useMutation("put", "/api/workers/{id}/super-fund");
  const form = useForm({
    initialValues: { superUsi: record?.superUsi ?? "", superMemberNo: record?.superMemberNo ?? "" },
  });
  return (
    <FormModal
      title={DETAIL_GROUP_LABELS.superFund}
      submitLabel="Save"
      form={form}
      onSubmit={(body) => saveFund.mutateAsync({ params: { path: { id: workerId } }, body })}
      onClose={onClose}
    >
      <SimpleGrid cols={2}>
        <TextInput
          label="Fund USI"
          description="A self-managed fund has none."
          data-autofocus
          {...form.getInputProps("superUsi")}
        />
        <TextInput label="Member number" {...form.getInputProps("superMemberNo")} />
      </SimpleGrid>
    </FormModal>
  );
}

export function SuperFundCard({ workerId, record }: DetailGroupProps<SuperFund>): ReactNode {
  return (
    <DetailsCard
      icon={PiggyBankIcon}
      title={DETAIL_GROUP_LABELS.superFund}
      renderModal={(onClose) => (
        <SuperFundModal workerId={workerId} record={record} onClose={onClose} />
      )}
    >
      <Detail label="Fund USI" value={record?.superUsi} />
      <Detail label="Member number" value={record?.superMemberNo} />
    </DetailsCard>
  );
}
