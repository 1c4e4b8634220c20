const ABN_WEIGHTS = [10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19];

/** Checks 11 digits, without spaces, against the Australian Business Number checksum. */
export function isValidAbn(abn: string): boolean {
  const weightedSum = ABN_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (Number(abn[index]) - (index === 0 ? 1 : 0)),
    0,
  );
  return /^\d{11}$/.test(abn) && weightedSum % 89 === 0;
}

/** `11 223 491 505` */
export function formatAbn(abn: string): string {
  return abn.replace(/^(\d{2})(\d{3})(\d{3})(\d{3})$/, "$1 $2 $3 $4");
}
