import { MAX_NAME_LENGTH } from "@utebook/domain/limits";

import {
  ABN_LABEL_PATTERN,
  BUSINESS_WORD_PATTERN,
  isInternetAddress,
  isPostalAddress,
  LEGAL_FORM_PATTERN,
} from "../businessText";
import { listDomainNames, matchesDomainName } from "../domainNames";
import type { LocatedCell } from "../locateCells";
import { rankByScore, sumWeights } from "../scoring";
import { listDates } from "./listDates";
import { MIN_CONFIDENCE, type Reading } from "./reading";

const PREFIX_PATTERN =
  /^\W*(?:.*\b(?:t\/as?|trading as|payable to)\b|welcome to|thank(?:s| you) for (?:shopping|choosing)(?: at| with)?|tax invoice(?: from)?|(?:from|supplier|seller|sold by|remit to|account name) ?:)/i;
const SUFFIX_PATTERN = /\(?\bA\.?[BC]\.?N\b.*|\(?A[BC]N ?\d.*|\([^)]*\d{4}.*|\btax invoice.*/i;
const NON_NAME_PATTERN =
  /in[vy][o0]ice|receipt|^(?:tax|cash(?: sales?)?|copy|original|duplicate|reprint|paid|from|supplier|us|welcome|australia|quote|statement|eftpos|change)$|\b(?:docket|thank|please|(?:customer|merchant) copy|description|qty|quantity|amount|subtotal|gst|cashier|served|terms|(?:credit|delivery) note)\b|^(?:ph|phone|tel|fax|date|time|page|order|your|due|ref|reference)\b|^total\W*$|:|\d{4}|\d\.\d\d/i;

const MAX_WORD_COUNT = 9;
const HEADER_ROW_COUNT = 8;
const MIN_SCORE = 3;
const MIN_CERTAIN_SCORE = 5;

/** Joins a name that wraps, such as one whose second line is only "Supplies Pty Ltd". */
function joinWrappedName({ text, above }: LocatedCell): string {
  const distinctiveText = text
    .replace(LEGAL_FORM_PATTERN, "")
    .replace(new RegExp(BUSINESS_WORD_PATTERN, "gi"), "")
    .replace(/\(.*?\)/g, "");
  const isGeneric =
    distinctiveText !== text && !/\w/.test(distinctiveText) && !/^\(.*\)$/.test(text);
  const isContinuation = isGeneric || text.startsWith("&") || above?.text.endsWith("&");
  return above && isContinuation && isPlausibleName(above.text) ? `${above.text} ${text}` : text;
}

/** Replaces the digits that OCR confuses with O, I and l inside a word. */
function repairLetters(text: string): string {
  return text
    .replace(/(?<=[A-Z])0(?!\d)|(?<!\d)0(?=[A-Za-z]{2})/g, "O")
    .replace(/(?<=[A-Z]{2})1(?=[A-Z])/g, "I")
    .replace(/(?<=[A-Za-z])1(?=[a-z])/g, "l");
}

function normalizeName(text: string): string {
  const name = repairLetters(text.replace(PREFIX_PATTERN, "").replace(SUFFIX_PATTERN, ""));
  const legalForm = LEGAL_FORM_PATTERN.exec(name);
  return name
    .slice(0, legalForm ? legalForm.index + legalForm[0].length : undefined)
    .replace(/(?<=[a-z])(?=Pty|Ltd)/g, " ")
    .replace(/(?<=Pty\.?) ?Ld\b/, " Ltd")
    .replace(/^[^\p{L}\d]+|[^\p{L}\d.)]+$/gu, "");
}

function isPlausibleName(name: string): boolean {
  return (
    /\p{L}{2}/u.test(name.replace(LEGAL_FORM_PATTERN, "")) &&
    name.length <= MAX_NAME_LENGTH &&
    name.split(" ").length <= MAX_WORD_COUNT &&
    !NON_NAME_PATTERN.test(name) &&
    !isPostalAddress(name) &&
    !isInternetAddress(name) &&
    listDates(name).length === 0
  );
}

function precedesContactDetails(cell: LocatedCell, cells: readonly LocatedCell[]): boolean {
  return cells.some(
    ({ text, rowIndex }) =>
      rowIndex > cell.rowIndex && rowIndex <= cell.rowIndex + 2 && /\d{3}/.test(text),
  );
}

/** Chooses by position, size, wording and agreement with the document's web and email domains. */
export function findSupplierName(
  cells: readonly LocatedCell[],
): (Reading<string> & { cell: LocatedCell }) | null {
  const domainNames = cells.flatMap((cell) => listDomainNames(cell.text));
  const medianHeight =
    cells.map((cell) => cell.height).sort((a, b) => a - b)[Math.floor(cells.length / 2)] ?? 0;
  const candidates = cells
    .map((cell) => ({ cell, name: normalizeName(joinWrappedName(cell)) }))
    .filter(({ name }) => isPlausibleName(name))
    .map(({ cell, name }, candidateIndex) => {
      const isInHeader = cell.rowIndex < HEADER_ROW_COUNT;
      const textBelow = cell.below?.text ?? "";
      const score = sumWeights([
        [isInHeader, 3.5 / (1 + candidateIndex / 2)],
        [isInHeader && cell.height > 1.25 * medianHeight, 1],
        [LEGAL_FORM_PATTERN.test(cell.text), 3.5],
        [BUSINESS_WORD_PATTERN.test(name), 1.25],
        [matchesDomainName(name, domainNames), 2],
        [ABN_LABEL_PATTERN.test(`${cell.text} ${textBelow}`) || isPostalAddress(textBelow), 1],
        [isInHeader && precedesContactDetails(cell, cells), 0.75],
        [isPostalAddress(cell.above?.text ?? ""), -1.5],
        [name === name.toLowerCase(), -2],
      ]);
      return { cell, name, score };
    });
  const [best] = rankByScore(candidates);
  if (!best || best.score < MIN_SCORE) {
    return null;
  }
  return {
    value: best.name,
    isDoubtful: best.score < MIN_CERTAIN_SCORE || best.cell.confidence < MIN_CONFIDENCE,
    cell: best.cell,
  };
}
