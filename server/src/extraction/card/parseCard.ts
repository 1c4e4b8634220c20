import type { TextRow } from "../textRows";

/** A field is null, and `phones` is empty, when the card does not establish it. */
export interface CardFields {
  name: string | null;
  company: string | null;
  role: string | null;
  /** Formatted for display, with mobile numbers first and fax numbers excluded. */
  phones: string[];
  email: string | null;
}

export function parseCard(rows: TextRow[]): CardFields {
  return { name: rows[0]?.[0]?.text ?? null, company: null, role: null, phones: [], email: null };
}
