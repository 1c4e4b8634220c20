import type { ContactFields } from "@utebook/domain/contactRules";
import { and, eq, inArray, ne } from "drizzle-orm";
import { parsePhoneNumberFromString } from "libphonenumber-js/mobile";

import type { Database } from "../database/database";
import { contactMatchKeys, type ContactRow, contacts } from "./tables";

/** Colleagues share a landline, so only mobile numbers identify a person. */
function listMatchKeys({ name, company, phones, email }: ContactFields): string[] {
  const mobileKeys = phones.flatMap((phone) => {
    const phoneNumber = parsePhoneNumberFromString(phone, "AU");
    return phoneNumber?.getType() === "MOBILE" ? `mobile:${phoneNumber.number}` : [];
  });
  const keys = [`name:${name}|${company}`, ...mobileKeys, ...(email ? [`email:${email}`] : [])];
  return [...new Set(keys.map((key) => key.toLowerCase()))];
}

export function saveMatchKeys(database: Database, contact: ContactRow): void {
  database.delete(contactMatchKeys).where(eq(contactMatchKeys.contactId, contact.id)).run();
  database
    .insert(contactMatchKeys)
    .values(listMatchKeys(contact).map((matchKey) => ({ contactId: contact.id, matchKey })))
    .run();
}

export function findDuplicateContact(
  database: Database,
  contact: ContactRow,
): ContactRow | undefined {
  return database
    .select()
    .from(contactMatchKeys)
    .innerJoin(contacts, eq(contacts.id, contactMatchKeys.contactId))
    .where(
      and(inArray(contactMatchKeys.matchKey, listMatchKeys(contact)), ne(contacts.id, contact.id)),
    )
    .get()?.contacts;
}
