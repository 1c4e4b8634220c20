import { BUSINESS_WORD_PATTERN, LEGAL_FORM_PATTERN, SLOGAN_PATTERN } from "../businessText";
import { toComparisonKey } from "../comparisonKey";
import { matchesDomainName } from "../domainNames";
import type { LocatedCell } from "../locateCells";
import { rankByScore, sumWeights } from "../scoring";

const MIN_SCORE = 1.5;

/** Appends the next line of a logo that wraps, such as "IRONBARK" above "PLANT HIRE". */
function joinWrappedLogo(
  cell: LocatedCell,
  cells: readonly LocatedCell[],
  domainNames: readonly string[],
): string {
  const below = cells.find(
    ({ text, rowIndex }) => text === cell.below?.text && rowIndex > cell.rowIndex,
  );
  if (
    !below ||
    LEGAL_FORM_PATTERN.test(cell.text) ||
    SLOGAN_PATTERN.test(below.text) ||
    matchesDomainName(below.text, domainNames)
  ) {
    return cell.text;
  }
  const keyPrefix = toComparisonKey(cell.text) + toComparisonKey(below.text).slice(0, 3);
  const isDescriptor =
    below.text.split(" ").length <= 4 &&
    (BUSINESS_WORD_PATTERN.test(below.text) || LEGAL_FORM_PATTERN.test(below.text));
  const isContinuation =
    domainNames.some((domainName) => domainName.startsWith(keyPrefix)) ||
    below.text.startsWith("&") ||
    (isDescriptor && cell.text.length > 3 && !BUSINESS_WORD_PATTERN.test(cell.text));
  return isContinuation ? `${cell.text} ${below.text}` : cell.text;
}

/** `cells` are the card's text without its contact details, name and role. */
export function findCompany(
  cells: readonly LocatedCell[],
  domainNames: readonly string[],
): string | null {
  const maxHeight = Math.max(...cells.map(({ height }) => height));
  const candidates = cells.map((cell) => {
    const text = joinWrappedLogo(cell, cells, domainNames);
    const score = sumWeights([
      [matchesDomainName(text, domainNames), 4],
      [LEGAL_FORM_PATTERN.test(text), 3],
      [BUSINESS_WORD_PATTERN.test(text), 1],
      [SLOGAN_PATTERN.test(text), -2],
    ]);
    return { text, score: score + (2 * cell.height) / maxHeight };
  });
  return rankByScore(candidates).find(({ score }) => score >= MIN_SCORE)?.text ?? null;
}
