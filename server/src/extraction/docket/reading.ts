export const MIN_CONFIDENCE = 0.7;

/** A field's value, and whether the owner should be prompted to check it. */
export interface Reading<TValue> {
  value: TValue;
  isDoubtful: boolean;
}

/** Replaces the letters that OCR confuses with 0 and 1 where they adjoin a digit. Keeps the length. */
export function repairDigits(text: string): string {
  return text
    .replace(/(?<=\d[./-]?)[Oo]+(?![A-Za-z])|(?<![a-zN])O+(?=[./-]?\d)/g, (letters) =>
      "0".repeat(letters.length),
    )
    .replace(/(?<=\d[./-]?)[Il](?=[./-]?\d)/g, "1");
}
