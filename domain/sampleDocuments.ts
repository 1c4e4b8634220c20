import { formatAbn } from "./abn";
import type { ContactFields } from "./contactRules";
import type { LocalDate } from "./localDate";
import { formatCents } from "./money";

export interface SampleDocket {
  supplierName: string;
  abn: string;
  invoiceNumber: string;
  invoiceDate: LocalDate;
  jobNumber: string;
  items: [description: string, amountCents: number][];
  subtotalCents: number;
  gstCents: number;
  totalCents: number;
}

export const SAMPLE_DOCKET: SampleDocket = {
  supplierName: "Bayside Plumbing Supplies",
  abn: "42999000263",
  invoiceNumber: "INV-88213",
  invoiceDate: "2027-01-07",
  jobNumber: "J-1042",
  items: [
    ["Tempering valve 20mm", 8640],
    ["Copper tube 15mm x 3m", 4185],
    ["Ball valve 15mm x 3", 4350],
  ],
  subtotalCents: 17175,
  gstCents: 1718,
  totalCents: 18893,
};

export const SAMPLE_HIRE_DOCKET: SampleDocket = {
  supplierName: "Kororoit Equipment Hire",
  abn: "21999000417",
  invoiceNumber: "H-30417",
  invoiceDate: "2027-01-05",
  jobNumber: "J-1039",
  items: [
    ["Drain jetter, 1 day", 28000],
    ["Pipe camera, 1 day", 14500],
  ],
  subtotalCents: 42500,
  gstCents: 4250,
  totalCents: 46750,
};

export const SAMPLE_HARDWARE_DOCKET: SampleDocket = {
  supplierName: "Stony Creek Hardware",
  abn: "71999000582",
  invoiceNumber: "004-55120",
  invoiceDate: "2027-01-06",
  jobNumber: "J-1041",
  items: [
    ["Roof silicone x 4", 4720],
    ["Sealed rivets, 100", 1380],
  ],
  subtotalCents: 6100,
  gstCents: 610,
  totalCents: 6710,
};

export const SAMPLE_CARD: ContactFields = {
  name: "Priya Raman",
  company: "Westgate Builders",
  role: "Site Manager",
  phones: ["0491 570 110", "(03) 5550 0174"],
  email: "priya@westgate.example",
};

const LINE_LENGTH = 32;

function centerText(text: string): string {
  return text.padStart((LINE_LENGTH + text.length) / 2);
}

function justifyText(label: string, value: string): string {
  return label + value.padStart(LINE_LENGTH - label.length);
}

/** Lays a docket out as a till prints it, for a monospaced font. */
export function formatDocketLines(docket: SampleDocket): string[] {
  const separator = "-".repeat(LINE_LENGTH);
  return [
    centerText(docket.supplierName.toUpperCase()),
    centerText(`ABN ${formatAbn(docket.abn)}`),
    "",
    justifyText("TAX INVOICE", docket.invoiceNumber),
    justifyText("Date", docket.invoiceDate.split("-").reverse().join("/")),
    justifyText("Order", docket.jobNumber),
    separator,
    ...docket.items.map(([description, cents]) => justifyText(description, formatCents(cents))),
    separator,
    justifyText("Subtotal", formatCents(docket.subtotalCents)),
    justifyText("GST", formatCents(docket.gstCents)),
    justifyText("TOTAL", formatCents(docket.totalCents)),
  ];
}
