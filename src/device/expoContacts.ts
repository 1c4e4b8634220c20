import { Contact, requestPermissionsAsync } from "expo-contacts";

import type { Contacts } from "./contacts";
import { toPermissionState } from "./expoPermission";

export const expoContacts: Contacts = {
  requestPermission: async () => toPermissionState(await requestPermissionsAsync()),
  async addContact({ name, company, role, phones, email }) {
    const [givenName, ...familyNames] = name.split(" ");
    await Contact.create({
      givenName,
      familyName: familyNames.join(" "),
      company,
      jobTitle: role,
      phones: phones.map((number) => ({ label: "work", number })),
      emails: email === "" ? [] : [{ label: "work", address: email }],
    });
  },
};
