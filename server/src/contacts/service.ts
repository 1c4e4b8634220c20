import type { ContactFields } from "@utebook/domain/contactRules";
import { eq } from "drizzle-orm";

import { deleteCapture, findCapture, getCaptureReference } from "../captures/store";
import type { CaptureRow } from "../captures/tables";
import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import { defineFind, defineUpsert } from "../database/statements";
import { requireRow } from "../http/errors";
import type { EntityKey } from "../sync/entityDefinition";
import { publishEdit } from "../sync/recordVersions";
import { saveMatchKeys } from "./duplicates";
import { type ContactRow, contacts } from "./tables";

export const CONTACT_ENTITY_KEY: EntityKey = { name: "cardContact", isShared: false };

const upsertContact = defineUpsert(contacts, [contacts.id]);

export const findContact = defineFind(contacts, [contacts.id]);

/** Returns the capture of the contact's card, which must be from the worker who added it. */
export function findContactCard(database: Database, contact: ContactRow): CaptureRow | undefined {
  const capture = findCapture(database, contact.id);
  return capture?.kind === "card" && capture.workerId === contact.addedByWorkerId
    ? capture
    : undefined;
}

/** Adds or replaces a contact. The caller publishes the change. */
export function saveContact(database: Database, contact: ContactRow): void {
  upsertContact(database, { ...contact, phones: contact.phones.filter((phone) => phone !== "") });
  saveMatchKeys(database, contact);
}

function publishContactEdit(database: Database, { id, addedByWorkerId }: ContactRow): void {
  publishEdit(database, {
    entity: CONTACT_ENTITY_KEY,
    entityId: id,
    ownerWorkerId: addedByWorkerId,
  });
}

export function updateContact(database: Database, contactId: string, fields: ContactFields): void {
  const contact = requireRow(findContact(database, contactId), "contact");
  runInTransaction(database, () => {
    saveContact(database, { ...contact, ...fields });
    publishContactEdit(database, contact);
  });
}

/** Also deletes the card, which the phone would otherwise offer for checking again. */
export function deleteContact(context: OfficeContext, contactId: string): void {
  const { database } = context;
  const contact = requireRow(findContact(database, contactId), "contact");
  const card = findContactCard(database, contact);
  runInTransaction(database, () => {
    database.delete(contacts).where(eq(contacts.id, contactId)).run();
    publishContactEdit(database, contact);
    if (card) {
      publishEdit(database, getCaptureReference(card));
      deleteCapture(context, card);
    }
  });
}
