import { formatBsb, formatMaskedNumber } from "./bankAccount";
import { joinDetails } from "./textFormats";

export interface ContactDetailFields {
  phone: string;
  addressLine1: string;
  addressLine2: string;
  suburb: string;
  state: string;
  postcode: string;
}

export interface BankAccountFields {
  accountName: string;
  bsb: string;
  accountNumber: string;
}

export interface SuperFundFields {
  superUsi: string;
  superMemberNo: string;
}

/** The title of each group of details, by entity name. */
export const DETAIL_GROUP_LABELS = {
  contactDetails: "Phone and address",
  bankAccount: "Bank account",
  taxDetails: "Tax file number",
  superFund: "Super fund",
};

function joinParts(parts: string[], separator: string): string {
  return parts.filter((part) => part !== "").join(separator);
}

/** `0491 570 006` or `03 5550 0142`. Any other number is returned unchanged. */
export function formatPhoneNumber(phone: string): string {
  return phone
    .replace(/^(04\d{2})(\d{3})(\d{3})$/, "$1 $2 $3")
    .replace(/^(0\d)(\d{4})(\d{4})$/, "$1 $2 $3");
}

/** `14 Mason Street, Newport VIC 3015` */
export function formatAddress(contact: ContactDetailFields): string {
  const locality = joinParts([contact.suburb, contact.state, contact.postcode], " ");
  return joinParts([contact.addressLine1, contact.addressLine2, locality], ", ");
}

export function getContactFormValues(
  contact: ContactDetailFields | undefined,
): ContactDetailFields {
  return {
    phone: formatPhoneNumber(contact?.phone ?? ""),
    addressLine1: contact?.addressLine1 ?? "",
    addressLine2: contact?.addressLine2 ?? "",
    suburb: contact?.suburb ?? "",
    state: contact?.state ?? "",
    postcode: contact?.postcode ?? "",
  };
}

export function describeContactDetails(contact: ContactDetailFields): string {
  return joinDetails(formatPhoneNumber(contact.phone), formatAddress(contact));
}

export function describeBankAccount(
  account: Omit<BankAccountFields, "accountNumber"> & { lastDigits: string },
): string {
  return joinDetails(
    account.accountName,
    formatBsb(account.bsb),
    formatMaskedNumber(account.lastDigits),
  );
}

export function describeSuperFund({ superUsi, superMemberNo }: SuperFundFields): string {
  return joinDetails(superUsi, superMemberNo && `Member ${superMemberNo}`);
}
