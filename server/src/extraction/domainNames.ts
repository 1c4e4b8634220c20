import { LEGAL_FORM_PATTERN } from "./businessText";
import { toComparisonKey } from "./comparisonKey";

const DOMAIN_NAME_PATTERN =
  /(?:@ ?|www\. ?)([a-z][a-z\d-]{2,})\.|\b([a-z][a-z\d-]{2,})\.(?:com|net|org)\b/gi;
const PROVIDER_NAME_PATTERN =
  /^(?:gmail|hotmail|outlook|live|yahoo|icloud|bigpond|optusnet|iinet|tpg|facebook|instagram)$/;
const MIN_KEY_LENGTH = 4;
// A domain name often abbreviates the end of a business name.
const KEY_PREFIX_LENGTH = 7;

/** Returns the first label of each email and web domain in `text`, except for mail providers. */
export function listDomainNames(text: string): string[] {
  return [...text.matchAll(DOMAIN_NAME_PATTERN)]
    .map(([, prefixedName, bareName]) => toComparisonKey(prefixedName ?? bareName ?? ""))
    .filter((name) => !PROVIDER_NAME_PATTERN.test(name));
}

export function matchesDomainName(name: string, domainNames: readonly string[]): boolean {
  const key = toComparisonKey(name.replace(LEGAL_FORM_PATTERN, "").replace(/^the /i, ""));
  const prefix = key.slice(0, KEY_PREFIX_LENGTH);
  return (
    key.length >= MIN_KEY_LENGTH &&
    domainNames.some((domainName) => domainName.startsWith(prefix) || key.startsWith(domainName))
  );
}
