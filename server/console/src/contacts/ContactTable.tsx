import { ActionIcon, Anchor, Button, Group, Table, Text, VisuallyHidden } from "@mantine/core";
import { CopyIcon, TrashIcon } from "@phosphor-icons/react";
import { getContactTitle } from "@utebook/domain/contactRules";
import { joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { Caption } from "../ui/Caption";
import { confirmAction } from "../ui/confirmAction";
import { formatDate } from "../ui/formats";
import { showError, showSuccess } from "../ui/notifications";
import { StatusChip } from "../ui/StatusChip";
import { TableCard } from "../ui/TableCard";

type Contact = Schemas["Contact"];
type EditHandler = (contact: Contact) => void;

function ContactRow({ contact, onEdit }: { contact: Contact; onEdit: EditHandler }): ReactNode {
  const title = getContactTitle(contact);
  const deleteContact = api.useMutation("delete", "/api/contacts/{id}", {
    onSuccess: () => showSuccess(`Deleted ${title}.`),
    onError: showError,
  });

  function confirmDelete(): void {
    confirmAction({
      title: `Delete ${title}?`,
      message:
        "The contact and the photo of the card are deleted for good. A copy in a phone’s own contacts stays there.",
      confirmLabel: "Delete contact",
      tone: "danger",
      onConfirm: () => deleteContact.mutate({ params: { path: { id: contact.id } } }),
    });
  }

  return (
    <Table.Tr>
      <Table.Th scope="row">
        <Group gap="0.25rem 0.75rem">
          <div>
            <Text fw={700}>{title}</Text>
            <Caption>{joinDetails(contact.role, contact.name && contact.company)}</Caption>
          </div>
          {contact.duplicate && (
            <StatusChip tone="warning" icon={CopyIcon} label="Possible duplicate" />
          )}
        </Group>
      </Table.Th>
      <Table.Td data-wrap="anywhere">
        <Text inherit style={{ whiteSpace: "pre-line" }}>
          {contact.phones.join("\n")}
        </Text>
        {contact.email && (
          <Anchor
            size="sm"
            c="dimmed"
            underline="always"
            href={`mailto:${contact.email.split("@").map(encodeURIComponent).join("@")}`}
          >
            {contact.email}
          </Anchor>
        )}
      </Table.Td>
      <Table.Td>
        {contact.addedByName}
        <Caption>{formatDate(contact.addedAt)}</Caption>
      </Table.Td>
      <Table.Td data-print="hidden">
        <Group gap={4} justify="flex-end" wrap="nowrap">
          <Button
            variant="default"
            size="sm"
            aria-label={`Edit ${title}`}
            onClick={() => onEdit(contact)}
          >
            Edit
          </Button>
          <ActionIcon
            variant="subtle"
            size={36}
            radius="xl"
            aria-label={`Delete ${title}`}
            onClick={confirmDelete}
          >
            <TrashIcon />
          </ActionIcon>
        </Group>
      </Table.Td>
    </Table.Tr>
  );
}

export function ContactTable({
  contacts,
  onEdit,
}: {
  contacts: Contact[];
  onEdit: EditHandler;
}): ReactNode {
  return (
    <TableCard label="Contacts">
      <Table.Thead>
        <Table.Tr>
          <Table.Th w="34%">Name</Table.Th>
          <Table.Th w="32%">Phone and email</Table.Th>
          <Table.Th>Added by</Table.Th>
          <Table.Th data-print="hidden">
            <VisuallyHidden>Actions</VisuallyHidden>
          </Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {contacts.map((contact) => (
          <ContactRow key={contact.id} contact={contact} onEdit={onEdit} />
        ))}
      </Table.Tbody>
    </TableCard>
  );
}
