import { sql } from "drizzle-orm";

import { listPageUrls } from "../captures/files";
import type { Database } from "../database/database";
import { countRows, getPageInfo, PAGE_SIZE } from "../database/pagination";
import { matchWords, type SearchQuery } from "../database/search";
import { getWorker } from "../workers/service";
import { findDuplicateContact } from "./duplicates";
import type { Contact, ContactSearchResult } from "./schemas";
import { findContactCard } from "./service";
import { type ContactRow, contacts } from "./tables";

const SEARCHABLE_VALUES = [
  contacts.name,
  contacts.company,
  contacts.role,
  contacts.email,
  sql`replace(${contacts.phones}, ' ', '')`,
];

function toContact(database: Database, row: ContactRow): Contact {
  const card = findContactCard(database, row);
  return {
    ...row,
    addedByName: getWorker(database, row.addedByWorkerId).displayName,
    photoUrl: (card && listPageUrls(card)[0]) ?? null,
    duplicate: findDuplicateContact(database, row.id) ?? null,
  };
}

/** Returns one page of the matching contacts in alphabetical order. */
export function searchContacts(database: Database, search: SearchQuery): ContactSearchResult {
  const condition = matchWords(SEARCHABLE_VALUES, search.text);
  const { offset, ...pageInfo } = getPageInfo(
    countRows(database, contacts, condition),
    search.page,
    PAGE_SIZE,
  );
  const rows = database
    .select()
    .from(contacts)
    .where(condition)
    .orderBy(
      sql`(${contacts.name} || ${contacts.company}) collate nocase`,
      contacts.addedAt,
      contacts.id,
    )
    .limit(PAGE_SIZE)
    .offset(offset)
    .all();
  return { ...pageInfo, contacts: rows.map((row) => toContact(database, row)) };
}
