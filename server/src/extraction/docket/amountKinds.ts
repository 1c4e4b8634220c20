export type AmountKind =
  | "finalTotal"
  | "total"
  /** "Total includes GST" precedes either the total or its GST. */
  | "totalOrGst"
  | "balanceDue"
  | "subtotal"
  | "gst"
  | "rounding"
  | "surcharge"
  | "payment"
  | "refund"
  | "change"
  | "unrelated";

// These tolerate misread characters.
const TOTAL = "(?:otal|t.?tal|to.al|tot.?l|tota|[ti][ouc][ti]a[li])";
const GST = "(?:[gc6]st|gs[li]|tax)";

/** The first match applies. The patterns see a label's lowercase letters only. */
const KIND_PATTERNS: [AmountKind, string][] = [
  ["change", "^.?hange|change(?:due|amt|amount|given)?$"],
  ["finalTotal", `${TOTAL}after|round(?:ed|d|ing)${TOTAL}|${TOTAL}rounded`],
  ["rounding", "^round|rounding|^adj"],
  ["surcharge", "(?<!inc[a-z]*)(?:surcharge|(?:card|merchant|processing)fee)$"],
  ["refund", `^(?:${TOTAL})?refund(?:ed|amount|${TOTAL})?$`],
  [
    "unrelated",
    "sav(?:ed|ing)|discount|points|previous|opening|overdue|limit|cashout|gstfree|taxable|qty|quantity",
  ],
  [
    "subtotal",
    `sub.?${TOTAL}|(?:ex|exc|excl|excluding|exclusive(?:of)?|before|without)${GST}|^${GST}exc|^(?:nett?|goods|sale)(?:amount|amt|value)?$`,
  ],
  ["totalOrGst", `(?:${TOTAL}|amount|due).*(?:inc|with).*${GST}|^incl?${GST}$`],
  ["finalTotal", `${TOTAL}.*${GST}inc(?:l|lusive)?$|^${GST}inclusive${TOTAL}`],
  [
    "gst",
    `^(?:plus|add|inc[a-z]*|.?${TOTAL}|sales)?${GST}(?!invoice)|gst(?:amount|amt|included|content|component|payable|of)?$`,
  ],
  ["payment", `${TOTAL}(?:paid|tender|payment|received)`],
  ["finalTotal", `(?:grand|nett?|final|invoice).?${TOTAL}|payable$|invoiceamount`],
  ["finalTotal", "^(?:total)?(?:thisinvoice|(?:new|current)charges)$"],
  ["balanceDue", `(?:${TOTAL}|amount|amt|balance)(?:owing|outstanding)`],
  ["total", TOTAL],
  ["balanceDue", "(?:amount|amt|balance)due|topay$|^(?:due|balance|amount)$"],
  [
    "payment",
    "^.?ash$|cash|tender|paid|payment|purchase|^eft|visa|master|amex|card|credit|debit|account$",
  ],
];

const KIND_EXPRESSIONS = KIND_PATTERNS.map(([kind, source]) => ({
  kind,
  pattern: new RegExp(source),
}));

/** Reduces `label` to its lowercase letters, without a currency code. */
export function normalizeLabel(label: string): string {
  return label
    .toLowerCase()
    .replace(/(?<=[a-z])0(?=[a-z])/g, "o")
    .replace(/(?<=[a-z])5(?=[a-z])/g, "s")
    .replace(/\b(?:aud?|nzd|usd|myr|rm)\b|\ba\$/g, "")
    .replace(/[^a-z]/g, "");
}

export function classifyLabel(label: string): AmountKind | null {
  const letters = normalizeLabel(label);
  return KIND_EXPRESSIONS.find(({ pattern }) => pattern.test(letters))?.kind ?? null;
}
