import { findPhoneNumbersInText } from "libphonenumber-js";

const NON_PHONE_LABEL_PATTERN =
  /(?:\bf|fax|facsimile|a\.?[bc]\.?n|\blic\w*|\breg\w*|\brec|qbcc|bsb|box)(?:[ .]*(?:no|number))?[ .:#)-]*(?:\d\d )?$/i;
const PHONE_PREFIX_PATTERN = /^\(?(?:\+|0|1[38]|61)/;
const LOCAL_NUMBER_PATTERN = /\b(?:p|ph|phone|t|tel|office)[ .:]*([2-9]\d{3}) ?(\d{4})(?! ?\d)/gi;

function listLinePhones(line: string): string[] {
  const fullNumbers = findPhoneNumbersInText(line, { defaultCountry: "AU" })
    .filter(
      ({ startsAt }) =>
        PHONE_PREFIX_PATTERN.test(line.slice(startsAt)) &&
        !NON_PHONE_LABEL_PATTERN.test(line.slice(0, startsAt)),
    )
    .map(({ number }) =>
      number.countryCallingCode === "61" ? number.formatNational() : number.formatInternational(),
    );
  // libphonenumber rejects a landline without its area code.
  const localNumbers = [...line.matchAll(LOCAL_NUMBER_PATTERN)].map(
    ([, prefix, suffix]) => `${prefix} ${suffix}`,
  );
  return [...fullNumbers, ...localNumbers];
}

/** Returns the distinct phone numbers in `lines`, with mobile numbers first. */
export function listPhones(lines: readonly string[]): string[] {
  const phones = lines
    // libphonenumber needs a number separated from its label and from the next column's number.
    .map((line) => line.replace(/(?<=[a-z])(?=[\d(+])/gi, " ").replace(/(?<=\d) {2}/g, " | "))
    .flatMap(listLinePhones);
  return [...new Set([...phones.filter((phone) => phone.startsWith("04")), ...phones])];
}
