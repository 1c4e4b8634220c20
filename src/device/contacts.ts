import type { PermissionState } from "./camera";

export interface NewContact {
  name: string;
  company: string;
  role: string;
  phones: string[];
  email: string;
}

/** The phone's address book. The app only adds to it. */
export interface Contacts {
  requestPermission(): Promise<PermissionState>;
  addContact(contact: NewContact): Promise<void>;
}
