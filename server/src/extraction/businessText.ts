export const LEGAL_FORM_PATTERN =
  /(?:p[tl][ye]\.? ?(?:[l1i]t?d|limited)|sdn[., ]*\w?[hn]d|\b(?:pty|ltd|limited|p\/l|llc|plc|gmbh|bhd|berhad|s\/b))\b\.?/i;

export const BUSINESS_WORD_PATTERN =
  /\b(?:co|company|group|holdings|enterprises?|trading|industries|services|solutions|systems|suppl(?:y|ies)|wholesale(?:rs?)?|distributors|warehouse|stores?|shop|centre|(?:super)?market|mart|hardware|timber|steel|tools|fasteners|bins|hire|plumbing|electrical|electrics|roofing|painting|carpentry|joinery|concret(?:e|ing)|landscap(?:es|ing)|builders|building|constructions?|homes|engineering|consulting|fencing|tiling|flooring|glazing|plastering|scaffolding|waterproofing|earthmoving|excavations?|architects|studio|realty|real estate|properties|partners|associates|sons|bros|motors|auto|cafe|restaurant|bakery)\b/i;

export const SLOGAN_PATTERN =
  /\b(?:your|you|we|our|for|in|since|quotes?|insured|guaranteed)\b|[,|!].*[,|]/i;

export const ABN_LABEL_PATTERN = /\bA\.?B\.?N/i;

const ADDRESS_PATTERNS = [
  /\d.*\b(?:st|street|rd|road|ave?|avenue|dr|drive|hwy|highway|pde|parade|ct|court|cres|crescent|pl|place|lane|way|blvd|boulevard|tce|terrace|cct|circuit|close)\b/i,
  /\b(?:NSW|VIC|QLD|SA|WA|TAS|NT|ACT|victoria|queensland)[., ]*\d{4}\b/i,
  /^(?:g?p\.? ?o\.? ?box|locked bag|unit|shop|suite|level|lot|no)[.: ]*\d|^cnr\b/i,
];

export function isPostalAddress(text: string): boolean {
  return ADDRESS_PATTERNS.some((pattern) => pattern.test(text));
}

export function isInternetAddress(text: string): boolean {
  return /@.*\.|www\.|https?:|\.(?:com|net|org|au)\b/i.test(text);
}
