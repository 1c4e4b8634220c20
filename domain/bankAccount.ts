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
