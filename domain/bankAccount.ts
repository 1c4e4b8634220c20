/** Removes the spaces and dashes that people type or paste in a number. */
export function removeSeparators(text: string): string {
  return text.replace(/[\s\u2010-\u2015-]/g, "");
}

export function isValidBsb(bsb: string): boolean {
  return /^\d{6}$/.test(bsb);
}

export function isValidAccountNumber(accountNumber: string): boolean {
  return /^\d{5,9}$/.test(accountNumber);
}

/** `063-000` */
export function formatBsb(bsb: string): string {
  return bsb.replace(/^(\d{3})(\d{3})$/, "$1-$2");
}

/** Returns the digits that stay visible: four at most, and never more than half of the number. */
export function getAccountLastDigits(accountNumber: string): string {
  return accountNumber.slice(Math.ceil(accountNumber.length / 2));
}

/** `•••• 5678` */
export function formatMaskedNumber(lastDigits: string): string {
  return `•••• ${lastDigits}`;
}
