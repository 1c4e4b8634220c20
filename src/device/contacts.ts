import type { ContactFields } from "@utebook/domain/contactRules";

import type { PermissionState } from "./permission";

/** The phone's address book. The app only adds to it. */
export interface Contacts {
  requestPermission(): Promise<PermissionState>;
  addContact(contact: ContactFields): Promise<void>;
}
