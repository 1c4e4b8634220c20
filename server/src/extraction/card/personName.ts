import { BUSINESS_WORD_PATTERN, LEGAL_FORM_PATTERN, SLOGAN_PATTERN } from "../businessText";
import { toComparisonKey } from "../comparisonKey";
import { matchesDomainName } from "../domainNames";
import { getOverlapWidth, type LocatedCell } from "../locateCells";
import { rankByScore, sumWeights } from "../scoring";

const NAME_PATTERN =
  /^\p{Lu}[\p{L}.'’-]*(?: (?:\p{Lu}[\p{L}.'’-]*|van|von|de[nr]?|d[ai]|l[ae]|bin|al)){1,3}$/u;
const MOBILE_NUMBER_PATTERN = /(?:(?<!\d ?)0|\+61 ?)4\d\d/;
const SHARED_MAILBOX_PATTERN = /^(?:accounts|admin|bookings|enquiries|office|sales|service)$/i;
const MIN_SCORE = 0;

interface NameEvidence {
  email: string | null;
  domainNames: readonly string[];
  roleCells: readonly LocatedCell[];
}

/** Removes qualifications, restores a dropped space and converts capitals to title case. */
export function formatPersonName(text: string): string {
  const name = text
    .replace(/^(?:contact|call|name)[: ]+|,.*| ?\(.*?\)/gi, "")
    .replace(/(?<=\p{Ll} \S*\p{Ll})(?: \p{Lu}{2}\p{L}*)+$/u, "")
    .replace(/^(\p{Lu}\p{Ll}{2,})(?=\p{Lu}\S+$)/u, "$1 ");
  return name === name.toUpperCase()
    ? name.replace(/(?<=\p{L})(?<!\bMC)\p{L}/gu, (letter) => letter.toLowerCase())
    : name;
}

function matchesMailbox(name: string, email: string | null): boolean {
  const mailbox = toComparisonKey(email?.split("@")[0] ?? "");
  const words = name.split(" ").map(toComparisonKey);
  return (
    words.some((word) => word === mailbox || (word.length >= 3 && mailbox.includes(word))) ||
    mailbox === words.map((word) => word[0]).join("")
  );
}

/** A single word counts only after "Call" or as the whole of the email's mailbox. */
function isPlausibleName(text: string, email: string | null): boolean {
  const isGivenName =
    /^(?:Call|CALL) \p{Lu}\p{L}+$/u.test(text) && !/ (?:us|now|today)$/i.test(text);
  const isMailbox =
    email?.split("@")[0] === text.toLowerCase() && !SHARED_MAILBOX_PATTERN.test(text);
  return (
    isGivenName ||
    isMailbox ||
    (NAME_PATTERN.test(formatPersonName(text)) && !LEGAL_FORM_PATTERN.test(text))
  );
}

export function findNameCell(
  cells: readonly LocatedCell[],
  { email, domainNames, roleCells }: NameEvidence,
): LocatedCell | undefined {
  const maxHeight = Math.max(...cells.map(({ height }) => height));
  const candidates = cells
    .filter(({ text }) => isPlausibleName(text, email))
    .map((cell) => {
      const name = formatPersonName(cell.text);
      const precedesRole = roleCells.some(
        (role) =>
          role !== cell &&
          (role.text === cell.below?.text ||
            (role.rowIndex === cell.rowIndex && getOverlapWidth(role, cell) > 0)),
      );
      const score = sumWeights([
        [email !== null && matchesMailbox(name, email), 4],
        [precedesRole, 2.5],
        [MOBILE_NUMBER_PATTERN.test(cell.below?.text ?? ""), 0.75],
        [roleCells.includes(cell), -3],
        [SLOGAN_PATTERN.test(name), -3],
        [BUSINESS_WORD_PATTERN.test(cell.text), -5.5],
        [matchesDomainName(cell.text, domainNames), -2],
      ]);
      return { cell, score: score + cell.height / maxHeight };
    });
  return rankByScore(candidates).find(({ score }) => score > MIN_SCORE)?.cell;
}
