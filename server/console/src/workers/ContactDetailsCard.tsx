import { NativeSelect, SimpleGrid, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { HouseIcon } from "@phosphor-icons/react";
import { AUSTRALIAN_STATES } from "@utebook/domain/personalDetailRules";
import {
  DETAIL_GROUP_LABELS,
  formatAddress,
  formatPhoneNumber,
  getContactFormValues,
} from "@utebook/domain/personalDetails";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { Detail } from "../ui/Detail";
import { FormModal } from "../ui/FormModal";
import { type DetailGroupProps, type DetailModalProps, DetailsCard } from "./DetailsCard";

type ContactDetails = Schemas["ContactDetails"];

function ContactDetailsModal({
  workerId,
  record,
  onClose,
}: DetailModalProps<ContactDetails>): ReactNode {
  const saveContact = api.useMutation("put", "/api/workers/{id}/contact-details");
  const form = useForm({ initialValues: getContactFormValues(record) });
  return (
    <FormModal
      title={DETAIL_GROUP_LABELS.contactDetails}
      submitLabel="Save"
      form={form}
      onSubmit={(body) => saveContact.mutateAsync({ params: { path: { id: workerId } }, body })}
      onClose={onClose}
    >
      <TextInput label="Phone" type="tel" data-autofocus {...form.getInputProps("phone")} />
      <TextInput label="Street address" {...form.getInputProps("addressLine1")} />
      <TextInput label="Address line 2" {...form.getInputProps("addressLine2")} />
      <SimpleGrid cols={3}>
        <TextInput label="Suburb" {...form.getInputProps("suburb")} />
        <NativeSelect
          label="State"
          data={["", ...AUSTRALIAN_STATES]}
          {...form.getInputProps("state")}
        />
        <TextInput label="Postcode" inputMode="numeric" {...form.getInputProps("postcode")} />
      </SimpleGrid>
    </FormModal>
  );
}

export function ContactDetailsCard({
  workerId,
  record,
}: DetailGroupProps<ContactDetails>): ReactNode {
  return (
    <DetailsCard
      icon={HouseIcon}
      title={DETAIL_GROUP_LABELS.contactDetails}
      renderModal={(onClose) => (
        <ContactDetailsModal workerId={workerId} record={record} onClose={onClose} />
      )}
    >
      <Detail label="Phone" value={record && formatPhoneNumber(record.phone)} />
      <Detail label="Address" value={record && formatAddress(record)} />
    </DetailsCard>
  );
}
