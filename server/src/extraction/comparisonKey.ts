/** Reduces `text` to lowercase letters and digits, since OCR is unreliable on everything else. */
export function toComparisonKey(text: string): string {
  return text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z\d]/g, "");
}
