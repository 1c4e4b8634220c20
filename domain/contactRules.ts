import { MAX_NAME_LENGTH } from "./limits";

export interface ContactFields {
  name: string;
  company: string;
  role: string;
  phones: string[];
  email: string;
}

interface ContactIssue {
  path: (string | number)[];
  message: string;
}

export const EMPTY_CONTACT: ContactFields = {
  name: "",
  company: "",
  role: "",
  phones: [],
  email: "",
};
export const MAX_CONTACT_PHONE_COUNT = 5;

const PHONE_PATTERN = /^(?=(\D*\d){6})[\d ()+.-]{6,30}$/;
const EMAIL_PATTERN = /^[^\s@]{1,64}@[^\s@]{1,160}\.[^\s@.]{2,24}$/;

/** Validates trimmed fields. An empty phone number or email address is allowed. */
export function findContactIssues(contact: ContactFields): ContactIssue[] {
  const issues: ContactIssue[] = [];
  if (contact.name === "" && contact.company === "") {
    issues.push({ path: ["name"], message: "Enter a name or a company." });
  }
  for (const fieldName of ["name", "company", "role"] as const) {
    if (contact[fieldName].length > MAX_NAME_LENGTH) {
      issues.push({ path: [fieldName], message: `Use ${MAX_NAME_LENGTH} characters or fewer.` });
    }
  }
  for (const [index, phone] of contact.phones.entries()) {
    if (index >= MAX_CONTACT_PHONE_COUNT) {
      issues.push({
        path: ["phones", index],
        message: `Keep up to ${MAX_CONTACT_PHONE_COUNT} numbers.`,
      });
    } else if (phone !== "" && !PHONE_PATTERN.test(phone)) {
      issues.push({ path: ["phones", index], message: "Enter a number like 0491 570 156." });
    }
  }
  if (contact.email !== "" && !EMAIL_PATTERN.test(contact.email)) {
    issues.push({ path: ["email"], message: "Enter an address like name@example.com." });
  }
  return issues;
}

export function getContactTitle({ name, company }: ContactFields): string {
  return name || company;
}
