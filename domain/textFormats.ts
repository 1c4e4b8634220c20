/** Formats a non-negative integer with thousands separators: `84,213`. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** Formats as `1 shift` or `1,200 shifts`. `singularNoun` must have a regular plural. */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? "" : "s"}`;
}

/** Joins the non-empty `parts` as `J-1042 · Williamstown`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
