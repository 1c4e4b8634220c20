import { formatInteger } from "./money";

/** Formats as `1 shift` or `1,200 shifts`. `singularNoun` must have a regular plural. */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? "" : "s"}`;
}

/** Joins the non-empty `parts` as `J-1042 · Williamstown`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
