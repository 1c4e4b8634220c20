import { Group } from "@mantine/core";
import { AddressBookIcon, MagnifyingGlassIcon } from "@phosphor-icons/react";
import { keepPreviousData } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { EmptyState } from "../ui/EmptyState";
import { ListSearchInput } from "../ui/ListSearchInput";
import { PageFooter } from "../ui/PageFooter";
import { PageHeader } from "../ui/PageHeader";
import { QueryBoundary } from "../ui/QueryBoundary";
import { useListParams } from "../ui/useListParams";
import { ContactFormModal } from "./ContactFormModal";
import { ContactTable } from "./ContactTable";

const NO_CONTACTS_STATE = {
  icon: AddressBookIcon,
  title: "No contacts yet",
  message:
    "When a worker scans a business card from the Capture tab and saves it, it appears here.",
};
const NO_MATCH_STATE = {
  icon: MagnifyingGlassIcon,
  title: "No contacts match",
  message: "Check the spelling, or try part of a name or number.",
};

export function ContactsPage(): ReactNode {
  const { text, page, setPage } = useListParams();
  const contactsQuery = api.useQuery(
    "get",
    "/api/contacts",
    { params: { query: { text, page } } },
    { placeholderData: keepPreviousData },
  );
  const [editedContact, setEditedContact] = useState<Schemas["Contact"] | null>(null);
  return (
    <>
      <PageHeader title="Contacts" />
      <Group data-print="hidden">
        <ListSearchInput
          label="Search contacts"
          placeholder="Search by name, company, role, phone or email"
        />
      </Group>
      <QueryBoundary query={contactsQuery}>
        {({ contacts, ...pageInfo }) =>
          contacts.length === 0 ? (
            <EmptyState {...(text === "" ? NO_CONTACTS_STATE : NO_MATCH_STATE)} />
          ) : (
            <>
              <ContactTable contacts={contacts} onEdit={setEditedContact} />
              <PageFooter noun="contact" pageInfo={pageInfo} onPageChange={setPage} />
            </>
          )
        }
      </QueryBoundary>
      {editedContact && (
        <ContactFormModal contact={editedContact} onClose={() => setEditedContact(null)} />
      )}
    </>
  );
}
