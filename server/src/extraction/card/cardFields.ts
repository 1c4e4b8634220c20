/** A field is null, and `phones` is empty, when the card does not establish it. */
export interface CardFields {
  name: string | null;
  company: string | null;
  role: string | null;
  /** Formatted for display, with mobile numbers first and fax numbers excluded. */
  phones: string[];
  email: string | null;
}

export const EMPTY_CARD_FIELDS: CardFields = {
  name: null,
  company: null,
  role: null,
  phones: [],
  email: null,
};
