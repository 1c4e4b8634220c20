import type { ContactFields } from "@utebook/domain/contactRules";
import { and, eq, getTableColumns, ne, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";
import { parsePhoneNumberFromString } from "libphonenumber-js/mobile";

import type { Database } from "../database/database";
import { defineStatement } from "../database/statements";
import { contactMatchKeys, type ContactRow, contacts } from "./tables";

const otherKeys = alias(contactMatchKeys, "other_keys");

const getDuplicateStatement = defineStatement((database) =>
  database
    .select(getTableColumns(contacts))
    .from(contactMatchKeys)
    .innerJoin(otherKeys, eq(otherKeys.matchKey, contactMatchKeys.matchKey))
    .innerJoin(contacts, eq(contacts.id, otherKeys.contactId))
    .where(
      and(
        eq(contactMatchKeys.contactId, sql.placeholder("contactId")),
        ne(otherKeys.contactId, contactMatchKeys.contactId),
      ),
    )
    .prepare(),
);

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
  contactId: string,
): ContactRow | undefined {
  return getDuplicateStatement(database).get({ contactId });
}
