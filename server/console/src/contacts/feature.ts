import { AddressBookIcon } from "@phosphor-icons/react";

import type { ConsoleFeature } from "../feature";
import { ContactsPage } from "./ContactsPage";

export const contactsFeature: ConsoleFeature = {
  routes: [{ path: "/contacts", Component: ContactsPage }],
  sidebarItem: { label: "Contacts", path: "/contacts", icon: AddressBookIcon },
};
