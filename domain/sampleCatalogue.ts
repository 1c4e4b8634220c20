import { getCheckDigit } from "./barcodes";
import type { PriceListItem } from "./catalogueShards";

interface SampleSupplier {
  name: string;
  items: PriceListItem[];
}

type SampleRow = [
  sku: string,
  description: string,
  /** The item reference in its barcode, or null for an item that has none. */
  itemReference: number | null,
  unitPriceCents: number,
  unit?: string,
  unitsPerPrice?: number,
];

function createBarcode(itemReference: number): string {
  const digits = `09312345${String(itemReference).padStart(5, "0")}`;
  return digits + getCheckDigit(digits);
}

function createItems(rows: SampleRow[]): PriceListItem[] {
  return rows.map(
    ([sku, description, itemReference, unitPriceCents, unit = "each", unitsPerPrice = 1]) => {
      const barcode = itemReference === null ? null : createBarcode(itemReference);
      return { sku, description, barcode, unit, unitPriceCents, unitsPerPrice };
    },
  );
}

/** Invented price lists for sample mode and the development seed. */
export const SAMPLE_SUPPLIERS: SampleSupplier[] = [
  {
    name: "Bayside Plumbing Supplies",
    items: createItems([
      ["BV15-L", "Ball valve 15 mm, lever handle", 1, 1450],
      ["BV20-L", "Ball valve 20 mm, lever handle", 5, 1850],
      ["BV25-L", "Ball valve 25 mm, lever handle", 6, 2790],
      ["BV20-G", "Gas ball valve 20 mm", 7, 2460],
      ["TV20", "Tempering valve 20 mm", 4, 8640],
      ["PLV20", "Pressure limiting valve 20 mm, 500 kPa", 8, 6420],
      ["PTR15", "Relief valve 15 mm, 1000 kPa", 9, 5875],
      ["DCV20", "Dual check valve 20 mm", 10, 4130],
      ["MS15", "Mini stop tap 15 mm", 11, 895],
      ["CT15", "Copper tube 15 mm", null, 1395, "m"],
      ["CT20", "Copper tube 20 mm", null, 2280, "m"],
      ["PX16", "PEX pipe 16 mm", null, 265, "m"],
      ["DWV100", "PVC DWV pipe 100 mm", null, 1190, "m"],
      ["PE15", "Copper press elbow 15 mm", 12, 485],
      ["PE20", "Copper press elbow 20 mm", 13, 740],
      ["PT15", "Copper press tee 15 mm", 14, 820],
      ["DB100", "PVC DWV bend 100 mm, 45°", 15, 675],
      ["TR40", "S and P trap 40 mm", 16, 940],
      ["FH450", "Flexible hose 450 mm", 17, 760],
      ["SC15", "Saddle clip 15 mm", 18, 1250, "each", 100],
      ["TT12", "Thread tape 12 mm", 2, 120, "roll"],
      ["SOL250", "Solvent cement 250 mL", 19, 985],
      ["SIL300", "Sanitary silicone 300 g, white", 20, 1135],
      ["BM35", "Basin mixer, chrome", 21, 11900],
      ["HW250", "Hot water unit 250 L", 3, 123500],
    ]),
  },
  {
    name: "Westgate Trade Centre",
    items: createItems([
      ["410220", "Tempering valve 20 mm, insulated", 4, 9125],
      ["305450", "Braided hose 450 mm", 17, 715],
      ["118015", "Tap washer 15 mm, pack of 10", 22, 310, "pack"],
      ["620100", "Cistern inlet valve", 23, 2840],
      ["771090", "Downpipe 90 mm, round", null, 780, "m"],
    ]),
  },
];

/** Barcodes that show each outcome of a scan, for use without a physical product. */
export const SAMPLE_BARCODES = [
  { label: "Ball valve", barcode: createBarcode(1) },
  { label: "Saddle clip", barcode: createBarcode(18) },
  { label: "Tempering valve", barcode: createBarcode(4) },
  { label: "Unknown part", barcode: createBarcode(67_890) },
];
