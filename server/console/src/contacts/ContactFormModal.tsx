import { Anchor, Image, SimpleGrid, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { CopyIcon } from "@phosphor-icons/react";
import {
  type ContactFields,
  getContactTitle,
  MAX_CONTACT_PHONE_COUNT,
} from "@utebook/domain/contactRules";
import { joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { FormModal } from "../ui/FormModal";
import { Notice } from "../ui/Notice";
import { showSuccess } from "../ui/notifications";

export function ContactFormModal({
  contact,
  onClose,
}: {
  contact: Schemas["Contact"];
  onClose: () => void;
}): ReactNode {
  const { id, name, company, role, email, duplicate, photoUrl } = contact;
  const updateContact = api.useMutation("put", "/api/contacts/{id}");
  // An empty input follows the numbers, for adding one. The server drops empty numbers.
  const phones = [...contact.phones, ""].slice(0, MAX_CONTACT_PHONE_COUNT);
  const form = useForm<ContactFields>({ initialValues: { name, company, role, phones, email } });

  async function saveContact(body: ContactFields): Promise<void> {
    await updateContact.mutateAsync({ params: { path: { id } }, body });
    showSuccess(`Saved ${getContactTitle(body)}.`);
  }

  return (
    <FormModal
      title="Edit contact"
      submitLabel="Save"
      form={form}
      onSubmit={saveContact}
      onClose={onClose}
    >
      {photoUrl !== null && (
        <Anchor href={photoUrl} target="_blank">
          <Image
            src={photoUrl}
            alt="Business card"
            h={180}
            fit="contain"
            radius="lg"
            bg="var(--color-inverse)"
          />
        </Anchor>
      )}
      {duplicate && (
        <Notice tone="warning" icon={CopyIcon}>
          This may be the same person as{" "}
          {joinDetails(duplicate.name, duplicate.company, ...duplicate.phones, duplicate.email)}.
        </Notice>
      )}
      <TextInput label="Name" data-autofocus {...form.getInputProps("name")} />
      <SimpleGrid cols={2}>
        <TextInput label="Company" {...form.getInputProps("company")} />
        <TextInput label="Role" {...form.getInputProps("role")} />
        {[...phones.keys()].map((index) => (
          <TextInput
            key={index}
            label={`Phone ${index + 1}`}
            type="tel"
            {...form.getInputProps(`phones.${index}`)}
          />
        ))}
      </SimpleGrid>
      <TextInput label="Email" type="email" {...form.getInputProps("email")} />
    </FormModal>
  );
}
