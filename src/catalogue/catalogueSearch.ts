import { normalizeBarcode } from "@utebook/domain/barcodes";
import {
  decodeItem,
  getBarcodeShardIndex,
  type SupplierItem,
} from "@utebook/domain/catalogueShards";
import { compareStrings } from "@utebook/domain/collections";

/** A shard beside its lower-case copy, in which every character has the same index. */
export interface SearchableShard {
  text: string;
  lowerCaseText: string;
}

export const MAX_RESULT_COUNT = 100;

/**
 * Returns `text` in lower case, with the straight quotes that an iPhone's keyboard does not type.
 * `İ` is the only character whose lower case is longer than itself.
 */
function normalizeText(text: string): string {
  return text.replaceAll("İ", "I").replace(/[‘’]/g, "'").replace(/[“”]/g, '"').toLowerCase();
}

export function toSearchableShard(text: string): SearchableShard {
  return { text, lowerCaseText: normalizeText(text) };
}

/** Splits `15mm` into two terms, because price lists write it with and without a space. */
function listTerms(query: string): string[] {
  return query
    .replace(/(\d)([a-z]+)\b/g, "$1 $2")
    .split(/[\s,]+/)
    .filter(Boolean);
}

/** Orders `terms` by how often they occur in `sampleText`, rarest first. */
function sortByRarity(terms: string[], sampleText: string): string[] {
  return terms
    .map((term) => ({ term, count: sampleText.split(term).length }))
    .sort((left, right) => left.count - right.count)
    .map(({ term }) => term);
}

/** Returns the first lines that contain `anchor` and have every term in their SKU or description. */
function findLines(shards: SearchableShard[], anchor: string, terms: string[]): string[] {
  const lines: string[] = [];
  for (const { text, lowerCaseText } of shards) {
    let matchIndex = lowerCaseText.indexOf(anchor);
    while (matchIndex !== -1) {
      const lineStart = lowerCaseText.lastIndexOf("\n", matchIndex) + 1;
      const lineEnd = lowerCaseText.indexOf("\n", matchIndex);
      if (lineEnd === -1) {
        break;
      }
      // A line's tab-separated fields start with the supplier's id, the SKU and the description.
      const skuStart = lowerCaseText.indexOf("\t", lineStart);
      const skuEnd = lowerCaseText.indexOf("\t", skuStart + 1);
      const descriptionEnd = lowerCaseText.indexOf("\t", skuEnd + 1);
      const searchText = lowerCaseText.slice(skuStart, descriptionEnd + 1);
      if (terms.every((term) => searchText.includes(term))) {
        lines.push(text.slice(lineStart, lineEnd));
      }
      if (lines.length === MAX_RESULT_COUNT) {
        return lines;
      }
      matchIndex = lowerCaseText.indexOf(anchor, lineEnd);
    }
  }
  return lines;
}

/** Returns the items whose SKU or barcode is `query`, then those that contain all its words. */
export function searchCatalogue(shards: SearchableShard[], query: string): SupplierItem[] {
  const lowerCaseQuery = normalizeText(query.trim());
  // Items are spread over the shards by a hash, so any one shard is a fair sample.
  const terms = sortByRarity(listTerms(lowerCaseQuery), shards[0]?.lowerCaseText ?? "");
  const [rarestTerm] = terms;
  if (rarestTerm === undefined) {
    return [];
  }
  const wholeField = `\t${lowerCaseQuery}\t`;
  const barcode = normalizeBarcode(lowerCaseQuery) ?? "";
  const barcodeShards = shards.filter((_, index) => index === getBarcodeShardIndex(barcode));
  const exactLines = new Set([
    ...findLines(shards, wholeField, [wholeField]),
    ...findLines(barcodeShards, `\t${barcode}\t`, []).filter(
      (line) => decodeItem(line).barcode?.toLowerCase() === barcode,
    ),
  ]);
  const otherItems = findLines(shards, rarestTerm, terms)
    .filter((line) => !exactLines.has(line))
    .map(decodeItem)
    .sort((left, right) =>
      compareStrings(normalizeText(left.description), normalizeText(right.description)),
    );
  return [...exactLines].map(decodeItem).concat(otherItems).slice(0, MAX_RESULT_COUNT);
}
