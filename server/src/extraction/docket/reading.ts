/** A value from a cell with a lower `confidence` is doubtful. */
export const MIN_CONFIDENCE = 0.7;

/** A field's value, and whether the owner should be prompted to check it. */
export interface Reading<TValue> {
  value: TValue;
  isDoubtful: boolean;
}
