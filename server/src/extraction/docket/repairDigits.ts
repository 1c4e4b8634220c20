/** Replaces the letters that OCR confuses with 0 and 1 where they adjoin a digit. Keeps the length. */
export function repairDigits(text: string): string {
  return text
    .replace(/(?<=\d[./-]?)[Oo]+(?![A-Za-z])|(?<![a-zN])O+(?=[./-]?\d)/g, (letters) =>
      "0".repeat(letters.length),
    )
    .replace(/(?<=\d[./-]?)[Il](?=[./-]?\d)/g, "1");
}
