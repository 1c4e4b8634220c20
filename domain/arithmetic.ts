/**
 * Returns `value × multiplier ÷ divisor` for integer arguments, with halves rounded away from zero.
 * BigInt keeps the product exact, so no binary fraction decides a rounding.
 */
export function scaleInteger(value: number, multiplier: number, divisor: number): number {
  if (divisor <= 0) {
    throw new RangeError(`divisor must be greater than 0, received ${divisor}`);
  }
  const product = BigInt(value) * BigInt(multiplier);
  const sign = product < 0n ? -1n : 1n;
  return Number((2n * product + sign * BigInt(divisor)) / (2n * BigInt(divisor)));
}

export function sumBy<TItem>(items: readonly TItem[], getValue: (item: TItem) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}
