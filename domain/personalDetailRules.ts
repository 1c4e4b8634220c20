import { isValidAccountNumber, isValidBsb, removeSeparators } from "./bankAccount";
import { MAX_NAME_LENGTH } from "./limits";
import { isValidOfficeTfn, isValidTfn } from "./tfn";

/** How one field is checked, on the phone's form and on the server. `message` never holds a value. */
export interface FieldRule {
  normalizeText: (text: string) => string;
  isValid: (value: string) => boolean;
  message: string;
}

export const AUSTRALIAN_STATES = ["ACT", "NSW", "NT", "QLD", "SA", "TAS", "VIC", "WA"];

// The length that a bank's payment file allows.
const MAX_ACCOUNT_NAME_LENGTH = 32;

function trimText(text: string): string {
  return text.trim();
}

export const PERSONAL_DETAIL_RULES = {
  phone: {
    normalizeText: (text) => removeSeparators(text).replace(/[()]/g, ""),
    isValid: (phone) => /^(\+?\d{8,15})?$/.test(phone),
    message: "Enter a phone number, such as 0491 570 006.",
  },
  addressLine: {
    normalizeText: trimText,
    isValid: (line) => line.length <= MAX_NAME_LENGTH,
    message: `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  },
  state: {
    normalizeText: trimText,
    isValid: (state) => state === "" || AUSTRALIAN_STATES.includes(state),
    message: "Choose a state or territory.",
  },
  postcode: {
    normalizeText: removeSeparators,
    isValid: (postcode) => /^(\d{4})?$/.test(postcode),
    message: "A postcode has 4 digits.",
  },
  accountName: {
    normalizeText: trimText,
    isValid: (name) => name !== "" && name.length <= MAX_ACCOUNT_NAME_LENGTH,
    message: `Enter the name on the account, in ${MAX_ACCOUNT_NAME_LENGTH} characters or fewer.`,
  },
  bsb: { normalizeText: removeSeparators, isValid: isValidBsb, message: "A BSB has 6 digits." },
  accountNumber: {
    normalizeText: removeSeparators,
    isValid: isValidAccountNumber,
    message: "An account number has 5 to 9 digits.",
  },
  tfn: {
    normalizeText: removeSeparators,
    isValid: isValidTfn,
    message: "That isn’t a valid TFN. Check the 9 digits.",
  },
  officeTfn: {
    normalizeText: removeSeparators,
    isValid: isValidOfficeTfn,
    message: "That isn’t a valid TFN or exemption code. Check the digits.",
  },
  superUsi: {
    normalizeText: (text) => removeSeparators(text).toUpperCase(),
    isValid: (usi) => /^(\d{14}|[A-Z]{3}\d{4}AU)?$/.test(usi),
    message: "A USI is 14 digits, or a code such as STA0100AU.",
  },
  superMemberNo: {
    normalizeText: removeSeparators,
    isValid: (memberNumber) => /^[A-Za-z\d/]{0,20}$/.test(memberNumber),
    message: "A member number has up to 20 letters and digits.",
  },
} satisfies Record<string, FieldRule>;

export const NEW_BSB_MESSAGE = "Enter the account number for this BSB.";
